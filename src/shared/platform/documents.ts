import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';
import { createFileBody, deleteIfExists } from './files';

export interface PickedDocument {
  name: string;
  /** Undefined when the file's provider does not report it. */
  byteCount: number | undefined;
  /** Builds a multipart body with the document in field `file`. */
  createUploadBody(): FormData;
  /** Deletes the app's copy. */
  dispose(): void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedByteCount: number): void;
}

/** A temporary CSV file. It is not encrypted, so call `dispose` when the user has finished. */
export interface CsvFile {
  write(text: string): void;
  download(request: DownloadRequest): Promise<void>;
  share(): Promise<void>;
  dispose(): void;
}

export interface Documents {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Deletes the previous CSV file, which a crash can leave behind. */
  createCsvFile(fileName: string): CsvFile;
}

/** File providers report a CSV file under any of the first five. */
export const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    byteCount: asset.size,
    createUploadBody: () =>
      createFileBody('file', { uri: asset.uri, name: 'members', type: 'application/octet-stream' }),
    dispose: () => deleteIfExists(new File(asset.uri)),
  };
}

function createCsvFile(fileName: string): CsvFile {
  const directory = new Directory(Paths.cache, 'shared-csv');
  deleteIfExists(directory);
  directory.create();
  const file = new File(directory, fileName);
  return {
    write(text) {
      file.create();
      file.write(text);
    },
    // Native code writes the response to disk, so its size does not affect JavaScript memory.
    async download({ url, onProgress, ...options }) {
      await File.downloadFileAsync(url, file, {
        ...options,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    share() {
      const { width, height } = Dimensions.get('window');
      return shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
        // An iPad shows the share sheet as a popover that points at this position.
        anchor: { x: width / 2, y: height / 2 },
      });
    },
    dispose: () => deleteIfExists(file),
  };
}

export function createDeviceDocuments(): Documents {
  return { pickSpreadsheet, createCsvFile };
}
