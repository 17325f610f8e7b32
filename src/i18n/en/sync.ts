export const sync = {
  offline: 'You are offline',
  syncing: 'Syncing',
  view: 'View',
  waitingCount_one: '{{count}} change saved on this phone',
  waitingCount_other: '{{count}} changes saved on this phone',
  refusedCount_one: '{{count}} change not synced',
  refusedCount_other: '{{count}} changes not synced',
  writeError: {
    title: 'Could not save on this phone',
    message: 'Free up some space, and keep the app open until everything has synced.',
  },
  readError: {
    title: 'Could not read a saved change',
    message: 'Check your latest scores.',
  },
};
