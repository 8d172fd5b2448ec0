import { html } from '../common/html.js';

const FONT = 'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';
const STYLES = {
  body: `margin:0;padding:24px 12px;background:#F5F7FB;color:#0D1B2A;${FONT}`,
  card: 'max-width:480px;margin:0 auto;background:#FFFFFF;border-radius:20px;overflow:hidden',
  brand: 'padding:20px 28px;background:#2F70C7;color:#FFFFFF;font-size:22px;font-weight:800',
  heading: 'margin:0 0 12px;font-size:22px;line-height:28px',
  paragraph:
    'margin:0 0 12px;font-size:16px;line-height:24px;white-space:pre-line;overflow-wrap:anywhere',
  code: 'margin:20px 0;padding:18px;border-radius:14px;background:#EAF2FD;color:#235495;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center',
  link: 'display:inline-block;margin:8px 0 20px;padding:14px 28px;border-radius:999px;background:#2F70C7;color:#FFFFFF;font-weight:700;text-decoration:none',
  footer: 'margin:0;color:#566376;font-size:13px;line-height:20px',
};

/**
 * Returns `{ subject, text, html }` for `mailer.sendMail`. Every argument is plain text.
 * `code`, `link` (`{ label, url }`) and `footer` are optional.
 */
export function renderEmail({ language, subject, heading, paragraphs, code, link, footer }) {
  const textBlocks = [heading, ...paragraphs, code, link && `${link.label}: ${link.url}`, footer];
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.card}">
          <div style="${STYLES.brand}">Ráfaga</div>
          <div style="padding:28px">
            <h1 style="${STYLES.heading}">${heading}</h1>
            ${paragraphs.map((paragraph) => html`<p style="${STYLES.paragraph}">${paragraph}</p>`)}
            ${code && html`<p style="${STYLES.code}">${code}</p>`}
            ${link && html`<a href="${link.url}" style="${STYLES.link}">${link.label}</a>`}
            ${footer && html`<p style="${STYLES.footer}">${footer}</p>`}
          </div>
        </div>
      </body>
    </html>`;
  return { subject, text: textBlocks.filter(Boolean).join('\n\n'), html: String(page) };
}
