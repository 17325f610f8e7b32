/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

const LINK_CODE_PATTERN = /(?:\/invite\/|[?&]code=)([a-z0-9-]+)/i;
/** The output of `formatInviteCode`, within a line copied from an e-mail or a message. */
const FORMATTED_CODE_PATTERN = /(?:^|\s)([A-Z0-9]{4}-[A-Z0-9]{4})(?![\w-])/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** Reads a code typed in any case, with spaces or dashes, or contained in a link or a sentence. */
export function parseInviteCode(text: string): string | null {
  const candidate =
    (LINK_CODE_PATTERN.exec(text) ?? FORMATTED_CODE_PATTERN.exec(text))?.[1] ?? text;
  const code = candidate.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function getInviteAppLink(code: string): string {
  return `cupmark://invite/${code}`;
}
