import { t } from 'i18next';
import { countSafeVisitors, type RollCallState } from '../../../shared/api/generated/rollCallRules';
import type { Visit } from '../../../shared/api/types';
import { joinParts } from '../../../shared/i18n/formatting';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import { formatInstant } from '../../../shared/utils/time';
import type { Workspace } from '../../../store/workspace';
import { getVisitorName } from '../../visits/services/getVisitorName';
import type { RollCallWithVisits } from './rollCallApi';
import { describeMark, describeVisitor, getMemberName, getRoster } from './roster';

export function formatSafeCount(rollCall: RollCallState): string {
  const count = rollCall.visitIds.length;
  if (count === 0) return t('rollCall.report.nobody');
  return t('rollCall.report.safeCount', { count, safeCount: countSafeVisitors(rollCall) });
}

/** Who started and who ended the roll call, with full dates, because a report is read later. */
export function formatReportTimes(rollCall: RollCallState, workspace: Workspace): string[] {
  const { timezone } = workspace.organization;
  const getValues = (instant: string, userId: string | null) => ({
    date: formatInstant(instant, timezone, 'fullDate'),
    time: formatInstant(instant, timezone, 'time'),
    name: getMemberName(workspace, userId),
  });
  const { startedAt, startedBy, endedAt, endedBy } = rollCall;
  return [
    t('rollCall.report.started', getValues(startedAt, startedBy)),
    ...(endedAt ? [t('rollCall.report.ended', getValues(endedAt, endedBy))] : []),
  ];
}

/** Listed visitors whose visit neither the device nor the server could supply. */
export function countUnnamedVisitors({ rollCall, visits }: RollCallWithVisits): number {
  return rollCall.visitIds.length - visits.length;
}

/** The report as plain text, which every share target accepts. */
export function formatReport(report: RollCallWithVisits, workspace: Workspace): string {
  const { notFound, safe } = getRoster(report);
  const unnamedCount = countUnnamedVisitors(report);

  function formatSection(title: string, visits: Visit[]): string[] {
    const lines = visits.map((visit) =>
      joinParts(
        getVisitorName(visit),
        visit.company,
        describeVisitor(report.rollCall, visit, workspace),
        describeMark(report.rollCall, visit, workspace) ?? formatPhoneLabel(visit.phone),
      ),
    );
    return lines.length === 0 ? [] : ['', title, ...lines.map((line) => `- ${line}`)];
  }

  return [
    t('rollCall.report.heading', { organization: workspace.organization.name }),
    ...formatReportTimes(report.rollCall, workspace),
    formatSafeCount(report.rollCall),
    ...formatSection(t('rollCall.notFoundCount', { count: notFound.length }), notFound),
    ...formatSection(t('rollCall.safeCount', { count: safe.length }), safe),
    ...(unnamedCount > 0 ? ['', t('rollCall.report.unnamed', { count: unnamedCount })] : []),
  ].join('\n');
}
