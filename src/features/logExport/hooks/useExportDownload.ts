import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { CsvFile } from '../../../shared/platform/documents';
import { useServices } from '../../../shared/platform/services';
import { useAppDispatch } from '../../../store/hooks';
import { downloadExport, type ExportFilter } from '../services/logExportApi';

/** Unmounting cancels the download and deletes the file. */
export function useExportDownload(filter: ExportFilter) {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const cleanUpRef = useRef(() => {});
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const [completedFile, setCompletedFile] = useState<CsvFile | null>(null);
  useEffect(() => () => cleanUpRef.current(), []);

  const share = useAsyncAction((file: CsvFile) => file.share());
  const download = useAsyncAction(async (fileName: string) => {
    const file = documents.createCsvFile(fileName);
    const abortController = new AbortController();
    cleanUpRef.current = () => {
      abortController.abort();
      file.dispose();
    };
    setReceivedByteCount(0);
    const { signal } = abortController;
    await dispatch(downloadExport(file, filter, { signal, onProgress: setReceivedByteCount }));
    setCompletedFile(file);
    await share.run(file);
  });

  return { download, share, receivedByteCount, completedFile };
}
