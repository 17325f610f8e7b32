import { defineSecret, defineString } from 'firebase-functions/params';

export const SMTP_URL = defineSecret('SMTP_URL');

export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'The sender of invite e-mails, such as: Cupmark <invites@example.com>',
});

export const INVITE_PAGE_URL = defineString('INVITE_PAGE_URL', {
  description: 'The public address of the openInvite function',
});

export function requireSetting(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (!value) {
    throw new Error(`The setting ${setting.name} is missing. See functions/.env.example.`);
  }
  return value;
}
