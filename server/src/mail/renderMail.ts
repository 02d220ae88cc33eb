import escapeHtml from 'escape-html';
import type { MailMessage } from './mailer';

/** Plain text in the recipient's language. It must not contain clinical data. */
export interface MailContent {
  subject: string;
  paragraphs: string[];
  code?: string;
  link?: { label: string; url: string };
}

const STYLES = {
  body: 'margin:0 auto;max-width:520px;padding:24px;background:#fff;color:#121212;font:16px/1.5 system-ui,sans-serif',
  brand: 'padding-bottom:12px;border-bottom:3px solid #22C55E;font-size:24px;font-weight:700',
  code: 'padding:16px;border-radius:14px;background:#F0FDF4;font:700 28px monospace;letter-spacing:6px;text-align:center',
  link: 'display:inline-block;padding:12px 20px;border-radius:14px;background:#22C55E;color:#04210F;font-weight:700;text-decoration:none',
};

export function renderMail(to: string, { subject, paragraphs, code, link }: MailContent): MailMessage {
  const textBlocks = [...paragraphs];
  const htmlBlocks = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  if (code) {
    textBlocks.push(code);
    htmlBlocks.push(`<p style="${STYLES.code}">${escapeHtml(code)}</p>`);
  }
  if (link) {
    textBlocks.push(`${link.label}: ${link.url}`);
    htmlBlocks.push(`<p><a href="${escapeHtml(link.url)}" style="${STYLES.link}">${escapeHtml(link.label)}</a></p>`);
  }
  return {
    to,
    subject,
    text: textBlocks.join('\n\n'),
    html: `<div style="${STYLES.body}"><div style="${STYLES.brand}">Mesura</div>${htmlBlocks.join('')}</div>`,
  };
}
