import { createAccount } from '../../dev/fixtures/accounts';
import { callAs } from '../support/callableClient';

test('getServerTime returns the current time in milliseconds', async () => {
  const account = await createAccount();
  const earliestTime = Date.now();
  const { now } = await callAs(account, 'getServerTime');
  expect(now).toBeGreaterThanOrEqual(earliestTime);
  expect(now).toBeLessThanOrEqual(Date.now());
});
