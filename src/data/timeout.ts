import { AppError } from '../../domain/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with the code `timeout` after `timeoutMs`. The request itself may still succeed. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
