import type { Invite } from '../../../domain/documents';
import { html } from '../../../domain/html';
import { formatInviteCode } from '../../../domain/inviteCode';
import { renderButton, renderCode, renderDocument, renderNote } from './layout';
import { getMessages } from './messages';

interface InviteEmailInput {
  invite: Invite;
  code: string;
  inviterName: string;
  companyName: string;
  language: string;
  pageUrl: string;
}

/** Replaces each run of line breaks, other white space and control characters with one space. */
function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

/** In UTC, because the recipient's time zone is unknown. */
function formatExpiryTime(invite: Invite, locale: string): string {
  const format = new Intl.DateTimeFormat(locale, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return `${format.format(invite.expiresAt)} UTC`;
}

export function renderInviteEmail(input: InviteEmailInput) {
  const { invite, code, language } = input;
  const messages = getMessages(language);
  const inviterName = collapseWhitespace(input.inviterName);
  const companyName = collapseWhitespace(input.companyName);
  const link = new URL(input.pageUrl);
  link.searchParams.set('code', code);
  link.searchParams.set('language', messages.language);

  const heading = messages.formatHeading(companyName);
  const introduction = messages.formatIntroduction(inviterName, invite.role);
  const instructions = messages.formatInstructions(invite.email);
  const expiry = messages.formatExpiry(formatExpiryTime(invite, messages.locale));

  return {
    subject: messages.formatSubject(inviterName, companyName),
    text: [
      heading,
      introduction,
      `${messages.codeLabel}: ${formatInviteCode(code)}`,
      `${messages.acceptButton}: ${link.href}`,
      instructions,
      expiry,
      messages.footer,
    ].join('\n\n'),
    html: renderDocument(
      messages,
      heading,
      html`<div>${introduction}</div>
        ${renderCode(messages, code)} ${renderButton(messages.acceptButton, link.href)}
        <div>${instructions}</div>
        ${renderNote(`${expiry} ${messages.footer}`)}`,
    ),
  };
}
