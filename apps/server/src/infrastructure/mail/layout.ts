import { html } from 'hono/html';
import type { Mail } from './mailer';

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  button?: { label: string; url: string };
  footnote?: string;
  /** Accepts RFC 8058's one-click POST. */
  unsubscribeUrl?: string;
}

type Markup = ReturnType<typeof html>;

// Mail clients drop style sheets, so each element carries the light theme's values inline.
const STYLES = {
  body: "margin:0;padding:32px 16px;background:#F3F6F8;color:#101820;font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif",
  table: 'width:100%;max-width:480px;margin:0 auto;border-spacing:0',
  brand: 'padding:0 4px 16px;color:#0369A1;font-size:18px;font-weight:700',
  card: 'padding:28px;border:1px solid #DCE4EA;border-radius:16px;background:#FFFFFF;overflow-wrap:anywhere',
  heading: 'margin:0;font-size:22px;line-height:28px',
  paragraph: 'margin:12px 0 0',
  code: 'margin:20px 0 0;padding:16px;border-radius:12px;background:#DBF0FD;color:#0369A1;font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center',
  button:
    'display:block;margin-top:20px;padding:13px;border-radius:14px;background:#0369A1;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  footnote: 'padding:16px 4px 0;color:#55646F;font-size:13px;line-height:18px',
};

function renderCard({ heading, paragraphs, code, button }: MailContent): Markup {
  return html`
    <h1 style="${STYLES.heading}">${heading}</h1>
    ${paragraphs.map(paragraph => html`<p style="${STYLES.paragraph}">${paragraph}</p>`)}
    ${code && html`<p style="${STYLES.code}">${code}</p>`}
    ${button && html`<a href="${button.url}" style="${STYLES.button}">${button.label}</a>`}
  `;
}

function renderDocument(content: MailContent): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${content.subject}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" style="${STYLES.table}">
          <tr>
            <td style="${STYLES.brand}">Wardroom</td>
          </tr>
          <tr>
            <td style="${STYLES.card}">${renderCard(content)}</td>
          </tr>
          <tr>
            <td style="${STYLES.footnote}">
              ${content.footnote}
              ${content.unsubscribeUrl && html`<a href="${content.unsubscribeUrl}" style="color:inherit">Unsubscribe</a>`}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
}

function renderText({
  heading,
  paragraphs,
  code,
  button,
  footnote,
  unsubscribeUrl,
}: MailContent): string {
  const link = button && `${button.label}: ${button.url}`;
  const unsubscribeLink = unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`;
  return [heading, ...paragraphs, code, link, footnote, unsubscribeLink]
    .filter(Boolean)
    .join('\n\n');
}

/** `=?` opens an RFC 2047 encoded word, which a mail client would decode into any other text. */
function formatSubject(subject: string): string {
  return subject.replace(/\s+/g, ' ').replaceAll('=?', '= ?');
}

/** Every field is plain text: the HTML part escapes it, and the subject becomes one line. */
export async function renderMail(content: MailContent): Promise<Mail> {
  return {
    to: content.to,
    subject: formatSubject(content.subject),
    text: renderText(content),
    html: String(await renderDocument(content)),
    ...(content.unsubscribeUrl && {
      headers: {
        'List-Unsubscribe': `<${content.unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    }),
  };
}
