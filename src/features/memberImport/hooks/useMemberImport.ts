import { useEffect, useState } from 'react';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { PickedDocument } from '../../../shared/platform/documents';
import { useServices } from '../../../shared/platform/services';
import { useAppDispatch } from '../../../store/hooks';
import { confirmImport, previewImport, type ImportResult } from '../services/memberImportApi';

export function useMemberImport() {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [preview, setPreview] = useState<ImportResult | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  useEffect(() => () => document?.dispose(), [document]);

  const chooseFile = useAsyncAction(async () => {
    const pickedDocument = await documents.pickSpreadsheet();
    if (!pickedDocument) return;
    setDocument(pickedDocument);
    setPreview(null);
    setPreview(await dispatch(previewImport(pickedDocument)));
  });

  const confirm = useAsyncAction(async (sendInvitations: boolean) => {
    if (!document || !preview) return;
    const skipProblemRows = preview.problems.length > 0;
    setResult(await dispatch(confirmImport(document, { sendInvitations, skipProblemRows })));
  });

  return { fileName: document?.name, preview, result, chooseFile, confirm };
}
