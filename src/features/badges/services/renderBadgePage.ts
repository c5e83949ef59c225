import { t } from 'i18next';
import type { Visit } from '../../../shared/api/types';
import type { HtmlPage } from '../../../shared/platform/printing';
import { formatInstant } from '../../../shared/utils/time';
import type { LabelSize } from '../../../store/preferencesSlice';
import type { Workspace } from '../../../store/workspace';
import {
  createHtmlPage,
  escapeHtml,
  renderScanCodeSvg,
  renderText,
} from '../../passes/services/printMarkup';

/** `width` and `height` are in points; the others in hundredths of the width. */
const LABEL_LAYOUTS = {
  // 100 mm of a 62 mm roll.
  roll62mm: { width: 283, height: 176, photoWidth: 26, codeWidth: 19 },
  sheet4x3in: { width: 288, height: 216, photoWidth: 31, codeWidth: 24 },
} satisfies Record<LabelSize, object>;

/** A longer name gets smaller type, so that all 80 characters fit. */
function getNameFontSize(name: string): number {
  if (name.length <= 16) return 6.8;
  if (name.length <= 28) return 5.4;
  return name.length <= 48 ? 4 : 3.2;
}

function getBadgeCss(labelSize: LabelSize, visitorName: string): string {
  const { photoWidth, codeWidth } = LABEL_LAYOUTS[labelSize];
  // Label printers print black only.
  return `
    main { display: flex; flex-direction: column; gap: 2.5cqw; padding: 3.5cqw; font-size: 3.5cqw }
    header { display: flex; align-items: center; justify-content: space-between; gap: 3cqw;
      padding: 1.4cqw 2.5cqw; border-radius: 1.5cqw; background: black; color: white }
    .title { flex: none; font-size: 4.6cqw; font-weight: 800; text-transform: uppercase }
    .organization, .company, .host { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
    article { flex: 1; min-height: 0; display: flex; gap: 3.5cqw }
    img { flex: none; width: ${photoWidth}cqw; border-radius: 1.5cqw; object-fit: cover }
    section { flex: 1; display: flex; flex-direction: column; gap: 0.6cqw }
    .name { min-height: 0; overflow: hidden; font-size: ${getNameFontSize(visitorName)}cqw; font-weight: 700 }
    .company, .host, footer { flex: none }
    footer { margin-top: auto; display: flex; align-items: flex-end; justify-content: space-between; gap: 3cqw }
    .number { font-size: 7.5cqw; font-weight: 800 }
    svg { flex: none; width: ${codeWidth}cqw }`;
}

export async function renderBadgePage(
  visit: Visit,
  photoBase64: string | null,
  { organization, namesById }: Pick<Workspace, 'organization' | 'namesById'>,
  labelSize: LabelSize,
): Promise<HtmlPage> {
  const hostName = namesById[visit.hostUserId ?? visit.departmentId];
  const date = formatInstant(
    visit.checkedInAt ?? visit.createdAt,
    organization.timezone,
    'fullDate',
  );
  return createHtmlPage(
    LABEL_LAYOUTS[labelSize],
    getBadgeCss(labelSize, visit.name),
    `<header>
      ${renderText('title', t('badges.visitor'))}${renderText('organization', organization.name)}
    </header>
    <article>
      ${photoBase64 ? `<img alt="" src="data:image/jpeg;base64,${escapeHtml(photoBase64)}">` : ''}
      <section>
        ${renderText('name', visit.name)}
        ${renderText('company', visit.company)}
        ${renderText('host', hostName && t('badges.visiting', { name: hostName }))}
        <footer>
          <div>
            ${renderText('number', visit.badgeNo === null ? visit.provisionalBadge : `#${visit.badgeNo}`)}
            ${renderText('date', date)}
          </div>
          ${await renderScanCodeSvg({ kind: 'badge', orgId: visit.orgId, token: visit.id })}
        </footer>
      </section>
    </article>`,
  );
}
