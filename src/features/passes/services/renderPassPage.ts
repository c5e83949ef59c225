import { t } from 'i18next';
import type { ScanCode } from '../../../shared/api/generated/passRules';
import type { Detail } from '../../../shared/components/DetailGrid';
import type { HtmlPage } from '../../../shared/platform/printing';
import { lightColors } from '../../../shared/theme/colors';
import { createHtmlPage, renderScanCodeSvg, renderText } from './printMarkup';

export interface PassContent {
  code: ScanCode;
  organizationName: string;
  visitorName: string;
  /** An absolute date, because the pass is read on a later day. */
  expectedTime: string | null;
  details: Detail[];
}

/** Proportioned for a phone's screen. */
const PAGE_SIZE = { width: 360, height: 640 };

const PASS_CSS = `
  main { display: flex; flex-direction: column; align-items: center; gap: 4cqw;
    padding-bottom: 6cqw; color: ${lightColors.text}; font-size: 4.2cqw; text-align: center }
  header { align-self: stretch; padding: 6cqw; background: ${lightColors.headerEnd};
    color: ${lightColors.onHeader} }
  .organization { font-size: 5.5cqw; font-weight: 700 }
  .name { margin-top: auto; padding: 0 6cqw; font-size: 6.5cqw; font-weight: 700 }
  .time { padding: 1.5cqw 4cqw; border-radius: 4cqw; font-weight: 600;
    background: ${lightColors.primaryContainer}; color: ${lightColors.primary} }
  svg { flex: 0 1 58cqw; min-height: 36cqw; margin: 2cqw }
  .caption { color: ${lightColors.textSecondary}; font-size: 3.6cqw }
  footer { display: grid; grid-template-columns: 1fr 1fr; gap: 3cqw; width: 86cqw; margin-top: auto;
    padding-top: 5cqw; border-top: 1px dashed ${lightColors.inputBorder}; text-align: start }`;

export async function renderPassPage(pass: PassContent): Promise<HtmlPage> {
  const cells = pass.details
    .filter(({ value }) => value)
    .map(
      ({ label, value }) =>
        `<div>${renderText('caption', label)}${renderText('value', value)}</div>`,
    );
  return createHtmlPage(
    PAGE_SIZE,
    PASS_CSS,
    `<header>
      ${renderText('title', t('passes.title'))}${renderText('organization', pass.organizationName)}
    </header>
    ${renderText('name', pass.visitorName)}
    ${renderText('time', pass.expectedTime)}
    ${await renderScanCodeSvg(pass.code)}
    ${renderText('caption', t('passes.instruction'))}
    <footer>${cells.join('')}</footer>`,
  );
}
