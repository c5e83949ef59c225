import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachmentNames: string[];
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

function renderInbox(emails: ReceivedEmail[]): string {
  const sections = emails.map(
    ({ to, subject, html }, index) => `<details ${index === 0 ? 'open' : ''}>
      <summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary>
      <iframe sandbox srcdoc="${escapeHtml(html)}" style="width:100%;height:560px;border:0"></iframe></details>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Gatebook mailbox</title>
    <body style="font:15px/2 sans-serif;max-width:720px;margin:auto"><h1>Mailbox</h1>${sections.join('') || 'No email yet.'}`;
}

/** A loopback SMTP server that keeps what it receives, with an inbox page and `GET /emails`. */
export async function startMailbox(
  options: { inboxPort?: number; onEmail?: (email: ReceivedEmail) => void } = {},
) {
  /** Newest first. */
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        const email = {
          to,
          subject,
          text,
          html: html || '',
          attachmentNames: attachments.map(({ filename = '' }) => filename),
        };
        emails.unshift(email);
        options.onEmail?.(email);
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const inbox = Fastify();
  inbox.get('/', (_request, reply) => reply.type('text/html').send(renderInbox(emails)));
  inbox.get<{ Querystring: { to?: string } }>('/emails', ({ query }) =>
    emails.filter(({ to }) => !query.to || to === query.to),
  );

  return {
    emails,
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    inboxUrl: await inbox.listen({ host: '127.0.0.1', port: options.inboxPort ?? 0 }),
    async close() {
      await inbox.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

export function findSignInCode(
  emails: Pick<ReceivedEmail, 'to' | 'subject'>[],
  emailAddress: string,
): string | undefined {
  return emails
    .find(({ to, subject }) => to === emailAddress && /\d{6}/.test(subject))
    ?.subject.match(/\d{6}/)?.[0];
}
