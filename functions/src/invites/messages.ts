import type { InviteRole } from '../../../domain/documents';

const en = {
  language: 'en',
  locale: 'en-GB',
  formatSubject: (inviter: string, company: string) =>
    `${inviter} invited you to ${company} on Cupmark`,
  formatHeading: (company: string) => `Join ${company}`,
  formatIntroduction: (inviter: string, role: InviteRole): string =>
    `${inviter} invited you to the team as a ${role}. In Cupmark you score coffees together and compare the results.`,
  formatInstructions: (email: string) =>
    `Open Cupmark on your phone, sign in or register with ${email}, and enter the code.`,
  formatExpiry: (date: string) => `The invite expires on ${date}.`,
  codeLabel: 'Your invite code',
  acceptButton: 'Accept the invite',
  footer: 'If you weren’t expecting this invite, you can ignore this e-mail.',
  pageHeading: 'You’re invited to cup with a team',
  openButton: 'Open Cupmark',
  stepsHeading: 'If the app doesn’t open',
  steps: [
    'Install Cupmark on your phone.',
    'Sign in or register with the e-mail address that received the invite.',
    'Enter the code above.',
  ],
  incompleteHeading: 'This link is incomplete',
  incompleteBody: 'Open Cupmark on your phone and enter the code from your invite e-mail.',
};

export type Messages = typeof en;

const RUSSIAN_ROLES: Record<InviteRole, string> = { chief: 'шеф', barista: 'бариста' };

const ru: Messages = {
  language: 'ru',
  locale: 'ru-RU',
  formatSubject: (inviter, company) => `${inviter} приглашает вас в команду «${company}» в Cupmark`,
  formatHeading: company => `Вас ждут в команде «${company}»`,
  formatIntroduction: (inviter, role) =>
    `${inviter} приглашает вас в команду, ваша роль — ${RUSSIAN_ROLES[role]}. В Cupmark можно вместе проводить каппинги и сравнивать оценки.`,
  formatInstructions: email =>
    `Откройте Cupmark на телефоне, войдите или зарегистрируйтесь с адресом ${email} и введите код.`,
  formatExpiry: date => `Приглашение истекает ${date}.`,
  codeLabel: 'Код приглашения',
  acceptButton: 'Принять приглашение',
  footer: 'Если вы не ждали приглашения, просто не обращайте внимания на это письмо.',
  pageHeading: 'Приглашение в команду',
  openButton: 'Открыть Cupmark',
  stepsHeading: 'Если приложение не открылось',
  steps: [
    'Установите Cupmark на телефон.',
    'Войдите или зарегистрируйтесь с адресом, на который пришло приглашение.',
    'Введите код, указанный выше.',
  ],
  incompleteHeading: 'Ссылка неполная',
  incompleteBody: 'Откройте Cupmark на телефоне и введите код из письма с приглашением.',
};

const TRANSLATIONS = [en, ru];

/** Returns the English messages for an unknown `language`. */
export function getMessages(language: string): Messages {
  return TRANSLATIONS.find(messages => messages.language === language) ?? en;
}
