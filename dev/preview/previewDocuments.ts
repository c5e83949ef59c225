import { getDocumentAsync } from 'expo-document-picker';
import {
  SPREADSHEET_MIME_TYPES,
  type CsvFile,
  type Documents,
  type PickedDocument,
} from '../../src/shared/platform/documents';

async function pickSpreadsheet(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES, base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    createUploadBody() {
      const body = new FormData();
      body.append('file', file);
      return body;
    },
    dispose() {},
  };
}

function createCsvFile(fileName: string): CsvFile {
  const parts: BlobPart[] = [];
  let objectUrl = '';
  return {
    write: (text) => void parts.push(text),
    async download({ url, onProgress, ...options }) {
      const response = await fetch(url, options);
      if (!response.ok) throw new Error(`the download returned status ${response.status}`);
      let receivedByteCount = 0;
      await response.body?.pipeTo(
        new WritableStream<Uint8Array<ArrayBuffer>>({
          write(chunk) {
            parts.push(chunk);
            receivedByteCount += chunk.length;
            onProgress(receivedByteCount);
          },
        }),
      );
    },
    async share() {
      objectUrl ||= URL.createObjectURL(new Blob(parts, { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
    },
    dispose: () => URL.revokeObjectURL(objectUrl),
  };
}

/** A browser download stands in for the share sheet. */
export function createPreviewDocuments(): Documents {
  return { pickSpreadsheet, createCsvFile };
}
