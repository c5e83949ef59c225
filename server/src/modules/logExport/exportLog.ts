import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { MemberContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { getLocalDate } from '../../time.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import type { ApiVisit, VisitFilter } from '../visits/schemas.ts';
import { countVisits, findVisitPage } from '../visits/visitPages.ts';
import { loadColumns, type Column } from './columns.ts';

const EXPORT_PAGE_SIZE = 500;

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  // A lone line feed is not the record delimiter, and would otherwise stay unquoted.
  quoted_match: /[\r\n]/,
  // Prefixes an apostrophe to a value that a spreadsheet would read as a formula or a number.
  escape_formulas: true,
} as const;

function formatVisits(columns: Column[], visits: ApiVisit[]): string {
  const rows = visits.map((visit) => columns.map(([, getValue]) => getValue(visit)));
  return stringify(rows, CSV_OPTIONS);
}

export function getExportFileName({ services, organization }: MemberContext): string {
  return `visitor-log-${getLocalDate(services.getCurrentTime(), organization.timezone)}.csv`;
}

/** A stream has no Content-Length, so a client measures progress against this estimate. */
export async function summarizeExport(context: MemberContext, filter: VisitFilter) {
  const [visitCount, columns, { items: sample }] = await Promise.all([
    countVisits(context, filter),
    loadColumns(context),
    findVisitPage(context, { ...filter, limit: EXPORT_PAGE_SIZE }),
  ]);
  const bytesPerVisit = Buffer.byteLength(formatVisits(columns, sample)) / (sample.length || 1);
  return {
    fileName: getExportFileName(context),
    visitCount,
    estimatedByteCount: Math.round(bytesPerVisit * visitCount),
  };
}

async function* generateChunks(context: MemberContext, filter: VisitFilter, columns: Column[]) {
  // Without the byte order mark, Excel reads UTF-8 in the system's legacy encoding.
  yield stringify([columns.map(([heading]) => heading)], { ...CSV_OPTIONS, bom: true });
  let cursor: string | undefined;
  do {
    const page = await findVisitPage(context, { ...filter, cursor, limit: EXPORT_PAGE_SIZE });
    yield formatVisits(columns, page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The stream queries a page only when the client has read the previous one. */
export async function exportLog(context: MemberContext, filter: VisitFilter): Promise<Readable> {
  const [visitCount, columns] = await Promise.all([
    countVisits(context, filter),
    loadColumns(context),
  ]);
  // The search text can be a visitor's name, which an audit entry must not hold.
  const { search, ...auditedFilter } = filter;
  await runLockedWrite(context, (write) =>
    recordAuditEntry(write, {
      actorId: context.actor.userId,
      action: 'export.visits',
      targetId: null,
      after: { visitCount, ...auditedFilter, ...(search && { hasSearch: true }) },
    }),
  );
  return Readable.from(generateChunks(context, filter, columns), { objectMode: false });
}
