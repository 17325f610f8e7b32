import { html, type Markup } from '../../../domain/html';
import { formatInviteCode } from '../../../domain/inviteCode';
import { CODE_FONT_FAMILY, DARK_COLORS as DARK, FONT_FAMILY, LIGHT_COLORS as LIGHT } from './brand';
import type { Messages } from './messages';

// The e-mail and the page share this layout. It uses inline styles and a table, because some mail
// clients drop style sheets and ignore `max-width`; the style sheet adds only the dark colours.

const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  .page { background: ${DARK.background} !important; }
  .card { background: ${DARK.card} !important; color: ${DARK.text} !important; }
  .brand { color: ${DARK.primary} !important; }
  .note { color: ${DARK.secondaryText} !important; }
  .code { background: ${DARK.codeBackground} !important; color: ${DARK.codeText} !important; }
  .button { background: ${DARK.primary} !important; color: ${DARK.onPrimary} !important; }
}`;

export function renderCode(messages: Messages, code: string): Markup {
  return html`<div
    class="code"
    style="margin:24px 0 16px;padding:20px 8px;border-radius:16px;text-align:center;background:${LIGHT.codeBackground};color:${LIGHT.codeText}"
  >
    <div style="font-size:14px">${messages.codeLabel}</div>
    <div
      style="font:700 30px/40px ${CODE_FONT_FAMILY};letter-spacing:2px;-webkit-user-select:all;user-select:all"
    >
      ${formatInviteCode(code)}
    </div>
  </div>`;
}

export function renderButton(label: string, url: string): Markup {
  return html`<a
    class="button"
    href="${url}"
    style="display:block;margin-bottom:24px;padding:14px 12px;border-radius:26px;text-align:center;font-weight:600;text-decoration:none;background:${LIGHT.primary};color:${LIGHT.onPrimary}"
    >${label}</a
  >`;
}

export function renderNote(content: string | Markup): Markup {
  return html`<div
    class="note"
    style="margin-top:12px;font-size:14px;line-height:21px;color:${LIGHT.secondaryText}"
  >
    ${content}
  </div>`;
}

export function renderDocument(messages: Messages, heading: string, content: Markup): string {
  const styleSheet = { markup: `<style>${DARK_STYLE_SHEET}</style>` };
  return html`<!doctype html>
    <html lang="${messages.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${heading} · Cupmark</title>
        ${styleSheet}
      </head>
      <body class="page" style="margin:0;padding:32px 16px;background:${LIGHT.background}">
        <table
          role="presentation"
          align="center"
          width="480"
          cellpadding="0"
          cellspacing="0"
          style="width:100%;max-width:480px;table-layout:fixed;font:16px/24px ${FONT_FAMILY}"
        >
          <tr>
            <td
              class="brand"
              style="padding:0 24px 16px;font-size:22px;font-weight:700;color:${LIGHT.primary}"
            >
              Cupmark
            </td>
          </tr>
          <tr>
            <td
              class="card"
              style="padding:28px 24px;border-radius:28px;overflow-wrap:break-word;background:${LIGHT.card};color:${LIGHT.text}"
            >
              <h1 style="margin:0 0 12px;font-size:24px;line-height:30px">${heading}</h1>
              ${content}
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}
