import { onCall } from 'firebase-functions/https';

export const getServerTime = onCall(() => ({ now: Date.now() }));
