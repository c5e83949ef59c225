import { t } from 'i18next';
import { FailureError, type Failure } from '../../../shared/api/failures';
import {
  FILE_PROBLEMS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
} from '../../../shared/api/generated/importRules';
import type { Schemas } from '../../../shared/api/types';
import type { PickedDocument } from '../../../shared/platform/documents';
import { requireActiveSession, requireSession, type AppThunk } from '../../../store/runtime';

export type ImportResult = Schemas['ImportResult'];

const UPLOAD_TIMEOUT_MS = 120_000;
const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const IMPORT_LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxMegabytes: MAX_IMPORT_MEGABYTES,
  maxUnpackedMegabytes: MAX_UNPACKED_MEGABYTES,
};

// Thunks instead of serverApi endpoints, because a document is not serializable.
const uploadDocument =
  (path: string, document: PickedDocument, params = {}): AppThunk<Promise<ImportResult>> =>
  async (_dispatch, getState, runtime) => {
    if ((document.byteCount ?? 0) > MAX_IMPORT_BYTES) {
      throw new FailureError({
        code: 'PAYLOAD_TOO_LARGE',
        message: `byteCount ${document.byteCount} exceeds ${MAX_IMPORT_BYTES}`,
      });
    }
    const { session, orgId } = requireActiveSession(runtime, getState());
    return session.sendRequest<ImportResult>({
      method: 'POST',
      url: `/orgs/${orgId}/${path}`,
      params,
      headers: { 'Content-Type': 'multipart/form-data' },
      data: document.createUploadBody(),
      timeout: UPLOAD_TIMEOUT_MS,
    });
  };

export const previewImport = (document: PickedDocument) =>
  uploadDocument('member-import/preview', document);

export const confirmImport =
  (
    document: PickedDocument,
    options: { sendInvitations: boolean; skipProblemRows: boolean },
  ): AppThunk<Promise<ImportResult>> =>
  async (dispatch, _getState, runtime) => {
    const result = await dispatch(uploadDocument('member-import', document, options));
    await requireSession(runtime).recordSync.run();
    return result;
  };

/** Says why a file was refused, and names the limit that it exceeds. */
export function describeFileFailure({ code, fields }: Failure): string {
  const problem = FILE_PROBLEMS.find((candidate) => candidate === fields?.file);
  if (problem) return t(`memberImport.fileProblems.${problem}`, IMPORT_LIMITS);
  if (code === 'PAYLOAD_TOO_LARGE') return t('memberImport.fileProblems.too_large', IMPORT_LIMITS);
  return t(`errors.${code}`);
}
