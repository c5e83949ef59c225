export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_UNPACKED_MEGABYTES = 30;

/** Why a whole file is refused. The error response holds it in `fields.file`. */
export const FILE_PROBLEMS = [
  'too_many_rows',
  'too_large_unpacked',
  'unreadable',
  'unclosed_quote',
  'header_missing',
  'duplicate_column',
  'no_rows',
] as const;

export type FileProblem = (typeof FILE_PROBLEMS)[number];
