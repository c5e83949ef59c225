import { ApiError, type ErrorCode } from '../../errors.ts';
import {
  MAX_IMPORT_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  type FileProblem,
} from '../../rules/importRules.ts';

const FILE_ERRORS: Record<FileProblem, [ErrorCode, string]> = {
  too_many_rows: ['PAYLOAD_TOO_LARGE', `has more than ${MAX_IMPORT_ROW_COUNT} rows`],
  too_large_unpacked: ['PAYLOAD_TOO_LARGE', `unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB`],
  unreadable: ['UNSUPPORTED_MEDIA_TYPE', 'is neither readable CSV nor readable XLSX'],
  unclosed_quote: ['VALIDATION_FAILED', 'has a quoted cell that is not closed properly'],
  header_missing: ['VALIDATION_FAILED', 'has no header row with an email column'],
  duplicate_column: ['VALIDATION_FAILED', 'has two columns with the same heading'],
  no_rows: ['VALIDATION_FAILED', 'has no rows under its header'],
};

export function createFileError(problem: FileProblem): ApiError {
  const [code, description] = FILE_ERRORS[problem];
  return new ApiError(code, `field file ${description}`, { fields: { file: problem } });
}
