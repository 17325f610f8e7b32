import { startWhenIdle, waitForIdle } from '../../src/data/idle';

test('startWhenIdle never starts once it is cancelled', async () => {
  const start = jest.fn();
  const cancel = startWhenIdle(start);
  cancel();
  await waitForIdle();
  expect(start).not.toHaveBeenCalled();
});

test('startWhenIdle stops what it has started', async () => {
  const stop = jest.fn();
  const cancel = startWhenIdle(() => stop);
  await waitForIdle();
  cancel();
  expect(stop).toHaveBeenCalledTimes(1);
});
