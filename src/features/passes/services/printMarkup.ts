import { toString as renderQrCode } from 'qrcode';
import { formatScanCode, type ScanCode } from '../../../shared/api/generated/passRules';
import type { HtmlPage } from '../../../shared/platform/printing';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The SVG has no margin, so the layout must leave white space around it. */
export function renderScanCodeSvg(code: ScanCode): Promise<string> {
  return renderQrCode(formatScanCode(code), { type: 'svg', margin: 0 });
}

/** A `div` of text that takes its direction from `text`, or nothing without `text`. */
export function renderText(className: string, text: string | null | undefined): string {
  return text ? `<div class="${className}" dir="auto">${escapeHtml(text)}</div>` : '';
}

/**
 * One page whose `main` holds `content`. Give lengths in `css` in cqw, hundredths of the page
 * width: iOS and Android each scale physical units differently when they print.
 */
export function createHtmlPage(
  { width, height }: Omit<HtmlPage, 'html'>,
  css: string,
  content: string,
): HtmlPage {
  // Slightly under the page height, so that rounding never starts a second page.
  const mainHeight = Math.floor((99 * height) / width);
  const html = `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<style>
  @page { size: ${width}pt ${height}pt; margin: 0 }
  * { box-sizing: border-box; min-width: 0 }
  body { margin: 0; container-type: inline-size; -webkit-print-color-adjust: exact }
  main { height: ${mainHeight}cqw; overflow: hidden; overflow-wrap: anywhere; line-height: 1.2;
    font-family: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif }
  svg { display: block }
  ${css}
</style></head><body><main>${content}</main></body></html>`;
  return { html, width, height };
}
