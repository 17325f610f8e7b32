import { createTeam } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { renderSignedInApp } from '../support/renderApp';
import { openSession } from '../support/sessionScreen';

test('a barista in a shared open session has no Reveal or Close, and no other scores', async () => {
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, {
    participants: [barista],
    scores: { [chief.userId]: [{ values: { aroma: 9.25 }, notes: 'Notes of the chief' }] },
  });
  const phone = await renderSignedInApp(barista);
  const screen = await openSession(phone, session);

  expect(await screen.findByText('Open · 1 of 2 done')).toBeOnTheScreen();
  expect(screen.getByText('48.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Reveal|Close|Compare)$/ })).not.toBeOnTheScreen();
  expect(screen.queryByText(/9\.25|51\.25/)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  expect(phone.databases.cache.getStoredText()).not.toContain('Notes of the chief');
});
