import { Directory, File, Paths } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { MINUTE_MS } from '../utils/time';
import { deleteIfExists } from './files';

/** `width` and `height` are the page size in points, 72 to the inch. */
export interface HtmlPage {
  html: string;
  width: number;
  height: number;
}

interface ShareOptions {
  fileName: string;
  /** The window rectangle that the iPad's share popover points at. */
  anchor?: { x: number; y: number; width: number; height: number };
}

export interface Printing {
  /** Opens the system print dialog. Cancelling it is not an error. */
  printPage(page: HtmlPage): Promise<void>;
  sharePdf(page: HtmlPage, options: ShareOptions): Promise<void>;
}

/** On Android the receiving app may read the file after `shareAsync` has resolved. */
const SHARED_FILE_LIFETIME_MS = 2 * MINUTE_MS;

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createDevicePrinting(): Printing {
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    async printPage(page) {
      const orientation = page.width > page.height ? Orientation.landscape : Orientation.portrait;
      try {
        await printAsync({ ...page, orientation });
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },

    async sharePdf(page, { fileName, anchor }) {
      const directory = new Directory(Paths.cache, 'shared-pdf');
      const deleteDirectory = () => deleteIfExists(directory);
      // Also deletes a file that was left when the app closed before its timer.
      clearTimeout(deletionTimer);
      deleteDirectory();
      directory.create();
      try {
        const file = new File(directory, fileName);
        await new File((await printToFileAsync(page)).uri).move(file);
        await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', anchor });
      } finally {
        deletionTimer = setTimeout(deleteDirectory, SHARED_FILE_LIFETIME_MS);
      }
    },
  };
}
