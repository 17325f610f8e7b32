import { onRequest } from 'firebase-functions/https';

import { html } from '../../../domain/html';
import { getInviteAppLink, parseInviteCode } from '../../../domain/inviteCode';
import { renderButton, renderCode, renderDocument, renderNote } from './layout';
import { getMessages, type Messages } from './messages';

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

function renderInvitePage(messages: Messages, code: string): string {
  const steps = messages.steps.map(step => html`<li style="margin-top:8px">${step}</li>`);
  return renderDocument(
    messages,
    messages.pageHeading,
    html`${renderCode(messages, code)} ${renderButton(messages.openButton, getInviteAppLink(code))}
      <h2 style="margin:0;font-size:16px">${messages.stepsHeading}</h2>
      ${renderNote(
        html`<ol style="margin:0;padding-left:20px">
          ${steps}
        </ol>`,
      )}`,
  );
}

function renderIncompleteLinkPage(messages: Messages): string {
  const content = html`<div>${messages.incompleteBody}</div>`;
  return renderDocument(messages, messages.incompleteHeading, content);
}

function getQueryText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/**
 * Mail clients drop custom-scheme links, so the e-mail links here. The page reads no document:
 * otherwise it would tell anyone, without a rate limit, whether a code is valid.
 */
export const openInvite = onRequest((request, response) => {
  const messages = getMessages(getQueryText(request.query.language));
  const code = parseInviteCode(getQueryText(request.query.code));
  response.set(RESPONSE_HEADERS);
  if (code) {
    response.send(renderInvitePage(messages, code));
  } else {
    response.status(400).send(renderIncompleteLinkPage(messages));
  }
});
