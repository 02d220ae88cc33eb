import escapeHtml from 'escape-html';
import Fastify from 'fastify';
import type { Inbox, ReceivedMessage } from './inbox';

function renderMessage({ subject, recipients, date, html, attachments }: ReceivedMessage): string {
  const attachmentLinks = attachments.map(({ filename, content }) => {
    const name = escapeHtml(filename ?? 'attachment');
    return `<a download="${name}" href="data:;base64,${Buffer.from(content as ArrayBuffer).toString('base64')}">${name}</a>`;
  });
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(recipients.join(', '))} · ${escapeHtml(date)} ${attachmentLinks.join(' ')}</p>
    <iframe title="Message" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`<base target="_blank">${html}`)}"></iframe>
  </article>`;
}

function renderPage(messages: ReceivedMessage[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Mesura dev inbox</title>
    <style>body{font-family:system-ui;max-width:720px;margin:24px auto}iframe{width:100%;height:420px;border:1px solid #ccc}</style>
    <h1>Dev inbox</h1>${messages.toReversed().map(renderMessage).join('') || '<p>No messages yet.</p>'}`;
}

/** Serves the messages as a page at `/` and as JSON at `/messages`. Returns the URL of the page. */
export function startInboxViewer(inbox: Inbox, port: number): Promise<string> {
  return Fastify()
    .get('/', (_request, reply) => reply.type('text/html').send(renderPage(inbox.messages)))
    .get('/messages', () =>
      inbox.messages.map(({ recipients, subject, text, date }) => ({ recipients, subject, text, date })),
    )
    .listen({ host: '127.0.0.1', port });
}
