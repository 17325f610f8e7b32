export const settings = {
  editName: 'Change your name',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  cuppingSection: 'Cupping',
  defaults: 'Cupping defaults',
  defaultsSummary: '{{form}} · {{cups}} · {{ratio}}\u00A0g/100\u00A0ml · {{temperature}}\u00A0°C',
  resetTips: 'Reset tips',
  tipsReset: 'Tips will show again',
  accountSection: 'Account',
  deleteForever: 'Delete for good',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    offline: 'You are offline, and signing in again needs a connection.',
    unsynced_one:
      '{{count}} change has not synced yet. It stays on this phone and syncs when you sign in here again.',
    unsynced_other:
      '{{count}} changes have not synced yet. They stay on this phone and sync when you sign in here again.',
  },
  leave: {
    action: 'Leave company',
    title: 'Leave {{company}}?',
    message:
      'You lose access to its beans and cuppings. Your scores stay with the team, and coming back takes a new invite.',
    unsynced_one:
      '{{count}} change has not synced yet. It stays on this phone, but the team will not get it.',
    unsynced_other:
      '{{count}} changes have not synced yet. They stay on this phone, but the team will not get them.',
    confirm: 'Leave',
  },
  deleteCompany: {
    action: 'Delete company',
    title: 'Delete your company?',
    message:
      '“{{company}}” will be deleted with all its beans, packs, cuppings and scores. This cannot be undone. You keep your account.',
    nameHint: 'Type the name to confirm',
    mismatch: 'This does not match the company name',
    done: 'Company deleted',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your sign-in, scores, notes and defaults will be deleted. Beans and cuppings you added for a team stay with it. This cannot be undone.',
    soloMessage:
      'Your account and “{{company}}” will be deleted, with all beans, packs, cuppings and scores. This cannot be undone.',
    passwordHint: 'Enter your password to confirm',
    progress: 'Deleting your account…',
  },
};
