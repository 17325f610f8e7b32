import { setTimeout as sleep } from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';
import { createTransport, type SendMailOptions } from 'nodemailer';

/** With a cold start and the transaction, this stays within the app's timeout of 15 s. */
const SEND_TIMEOUT_MS = 6000;

async function rejectAfterTimeout(signal: AbortSignal): Promise<never> {
  await sleep(SEND_TIMEOUT_MS, undefined, { signal });
  throw new Error(`The SMTP server did not accept the message within ${SEND_TIMEOUT_MS} ms.`);
}

/** Returns false when the server is unreachable, refuses the message or exceeds the timeout. */
export async function sendEmail(smtpUrl: string, message: SendMailOptions): Promise<boolean> {
  const timeoutController = new AbortController();
  try {
    // These timeouts close the socket, but each applies to one step, not to the whole exchange.
    const transport = createTransport({
      url: smtpUrl,
      connectionTimeout: SEND_TIMEOUT_MS,
      greetingTimeout: SEND_TIMEOUT_MS,
      socketTimeout: SEND_TIMEOUT_MS,
    });
    await Promise.race([transport.sendMail(message), rejectAfterTimeout(timeoutController.signal)]);
    return true;
  } catch (error) {
    logger.error(`Sending through SMTP_URL failed: ${String(error)}`);
    return false;
  } finally {
    timeoutController.abort();
  }
}
