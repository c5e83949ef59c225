import escapeHtml from 'escape-html';
import type { Texts } from '../i18n/texts.ts';
import type { Email } from '../services.ts';

/** Plain text only: `renderEmail` escapes every value. */
export interface EmailContent {
  /** Gives the language and the direction. */
  texts: Texts;
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Shown large, for example a sign-in code. */
  highlight?: string;
  /** An attachment to show inline, named by its `cid`. */
  image?: { cid: string; alt: string };
  details?: { label: string; value: string }[];
  footnote: string;
  attachments?: Email['attachments'];
}

const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";

function renderBody({
  heading,
  paragraphs,
  highlight,
  image,
  details = [],
  footnote,
}: EmailContent): string {
  const detailRows = details.map(
    ({ label, value }) =>
      `<tr><td style="padding:10px 0;border-top:1px solid #E1E6EE;color:#52657D;width:35%">${escapeHtml(label)}</td>` +
      `<td style="padding:10px 0;border-top:1px solid #E1E6EE;font-weight:600">${escapeHtml(value)}</td></tr>`,
  );
  return [
    `<h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${escapeHtml(heading)}</h1>`,
    ...paragraphs.map((paragraph) => `<p style="margin:0 0 16px">${escapeHtml(paragraph)}</p>`),
    highlight &&
      `<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#E6EFFD;color:#1B64D1;font-size:32px;line-height:38px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(highlight)}</p>`,
    image &&
      `<p style="text-align:center"><img src="cid:${escapeHtml(image.cid)}" alt="${escapeHtml(image.alt)}" width="220"></p>`,
    details.length > 0 &&
      `<table role="presentation" width="100%" cellspacing="0">${detailRows.join('')}</table>`,
    `<p style="margin:16px 0 0;color:#52657D;font-size:13px;line-height:18px">${escapeHtml(footnote)}</p>`,
  ]
    .filter(Boolean)
    .join('\n');
}

function renderText({
  heading,
  paragraphs,
  highlight,
  details = [],
  footnote,
}: EmailContent): string {
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [heading, ...paragraphs, highlight, detailLines, footnote].filter(Boolean).join('\n\n');
}

export function renderEmail(content: EmailContent): Email {
  const html = `<!doctype html>
<html lang="${content.texts.locale}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 12px;background:#F3F5F9;color:#0A2240;font:15px/22px ${FONT_FAMILY}">
<div dir="${content.texts.direction}" style="max-width:480px;margin:0 auto;border-radius:16px;overflow:hidden;background:#FFFFFF">
<div style="padding:20px 24px;background:#07254A;color:#FFFFFF;font-size:20px;font-weight:700">Gatebook</div>
<div style="padding:24px">${renderBody(content)}</div>
</div></body></html>`;
  return {
    to: content.to,
    subject: content.subject,
    text: renderText(content),
    html,
    attachments: content.attachments,
  };
}
