import { fireEvent, waitFor } from '@testing-library/react-native';
import { readDocument } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { writeDocuments } from '../../dev/fixtures/documents';
import { buildDefaults, INITIAL_DEFAULTS } from '../../domain/documentBuilders';
import { openCuppingForm } from '../support/cuppingActions';
import { renderSignedInApp } from '../support/renderApp';
import { findWithin, openTab, pressButton } from '../support/screenActions';

async function saveDefaults(phone, textByLabel) {
  await pressButton(phone.screen, 'Your account: Owner');
  await pressButton(phone.screen, /Cupping defaults/);
  const form = await findWithin(phone, 'defaults-form');
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(form.getByLabelText(label), text);
  }
  await pressButton(form, 'Save');
  await phone.screen.findByText('Defaults saved');
  await openTab(phone, 'Cuppings');
}

test('New cupping is pre-filled with the saved 5 cups and 93 °C', async () => {
  const { owner } = await createCompany();
  // 5 and 93 are also the initial defaults, so the user starts from other values.
  const fields = { ...INITIAL_DEFAULTS, cupsPerSample: 2, waterTempC: 88 };
  await writeDocuments({ defaults: [buildDefaults(owner.userId, fields, Date.now())] });
  const phone = await renderSignedInApp(owner);

  await saveDefaults(phone, { Cups: '5', Water: '93' });
  const form = await openCuppingForm(phone);

  expect(form.getByLabelText('Cups')).toHaveDisplayValue('5');
  expect(form.getByLabelText('Water')).toHaveDisplayValue('93');
  expect(await readDocument('defaults', owner.userId)).toMatchObject({
    cupsPerSample: 5,
    waterTempC: 93,
  });
});

test('the first saved defaults pre-fill New cupping after an offline restart', async () => {
  const { owner } = await createCompany();
  const phone = await renderSignedInApp(owner);
  await saveDefaults(phone, { Cups: '3', 'g / 100 ml': '6,25', Grind: 'Coarse' });
  await waitFor(() => expect(phone.databases.outbox.entries.size).toBe(0));

  await phone.network.cut();
  await phone.restart();
  const form = await openCuppingForm(phone);

  expect(form.getByLabelText('Cups')).toHaveDisplayValue('3');
  expect(form.getByLabelText('g / 100 ml')).toHaveDisplayValue('6.25');
  expect(form.getByLabelText('Grind')).toHaveDisplayValue('Coarse');
});
