import type { HtmlPage, Printing } from '../../src/shared/platform/printing';

const FRAME_ID = 'printed-page';

/** The frame stays in the document until the next print, where end-to-end tests read it. */
async function printInFrame({ html }: HtmlPage): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, srcdoc: html, hidden: true });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** The browser's print dialog also saves a PDF, which stands in for the share sheet. */
export function createPreviewPrinting(): Printing {
  return { printPage: printInFrame, sharePdf: printInFrame };
}
