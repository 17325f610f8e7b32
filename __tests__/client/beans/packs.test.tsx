import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { findDocuments } from '../../../dev/fixtures/admin';
import { createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBean } from '../../../dev/fixtures/inventory';
import { fillNewPack, findBeanDetail, openBean, openOwnBean } from '../../support/beanScreens';
import { renderSignedInApps } from '../../support/renderApp';
import {
  doubleTapButton,
  fillField,
  pressButton,
  pressDialogButton,
} from '../../support/screenActions';

const PACK_CODE_TAKEN_MESSAGE = 'This bean already has a pack with this ID';

/** Everything that Jest's fake timers replace, except `Date`. */
const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

afterEach(() => jest.useRealTimers());

test('a double tap on Save creates one pack', async () => {
  const { bean, phone } = await openOwnBean();
  await fillNewPack(phone);
  doubleTapButton(phone.screen, 'Save');

  await findBeanDetail(phone);
  expect(await findDocuments('packs', { beanId: bean.id, packCode: 'GH-031' })).toHaveLength(1);
});

test('remaining grams follow the weight until they are edited', async () => {
  const { phone } = await openOwnBean();
  await fillNewPack(phone, { weight: '1 000' });
  const remainingField = phone.screen.getByLabelText('Remaining');
  expect(remainingField).toHaveDisplayValue('1 000');

  fireEvent.changeText(remainingField, '400');
  fireEvent.changeText(phone.screen.getByLabelText('Weight'), '500');
  expect(remainingField).toHaveDisplayValue('400');
});

test('packs added at 00:05 and 23:55 with one roast date have one age', async () => {
  const { bean, phone } = await openOwnBean();
  const roastDate = getDateDaysAgo(3);
  const today = new Date();
  // Offline, so that the changed clock does not expire the sign-in token.
  await phone.network.cut();
  for (const [packCode, time] of [
    ['EARLY', { hours: 0, minutes: 5 }],
    ['LATE', { hours: 23, minutes: 55 }],
  ]) {
    jest.useFakeTimers({ now: set(today, time), doNotFake: TIMER_APIS });
    await fillNewPack(phone, { packCode, roastDate: subDays(new Date(), 3) });
    await pressButton(phone.screen, 'Save');
    await findBeanDetail(phone);
    jest.useRealTimers();
  }

  expect((await findBeanDetail(phone)).getAllByText('3 days')).toHaveLength(2);
  await phone.network.restore();
  await waitFor(async () =>
    expect(await findDocuments('packs', { beanId: bean.id, roastDate })).toHaveLength(2),
  );
});

test('an edit of remaining grams shows on every screen', async () => {
  const { phone, detail } = await openOwnBean({ weightG: 250 });
  fireEvent.press(await detail.findByTestId('pack-card'));
  await fillField(phone.screen, 'Remaining', '40');
  await pressButton(phone.screen, 'Save');

  await findBeanDetail(phone);
  expect(detail.getByTestId('bean-hero')).toHaveTextContent(/40\sgIn stock/);
  expect(detail.getByRole('progressbar')).toHaveAccessibilityValue({ now: 16 });
  await pressButton(phone.screen, 'Back');
  expect(await phone.screen.findByTestId('bean-row')).toHaveTextContent(/40\sg/);
});

test('a duplicate of a normalized pack ID is a field error offline', async () => {
  const { phone } = await openOwnBean({ packCode: 'LOT-1' });
  await phone.network.cut();
  await fillNewPack(phone, { packCode: 'lot-1 ' });
  await pressButton(phone.screen, 'Save');

  const form = within(phone.screen.getByTestId('pack-form'));
  expect(await form.findByText(PACK_CODE_TAKEN_MESSAGE)).toBeOnTheScreen();
});

test('of two phones that save one pack ID concurrently, exactly one succeeds', async () => {
  const { chief, barista } = await createTeam();
  const bean = await createBean(chief);
  const phones = await renderSignedInApps(chief, barista);
  for (const phone of phones) {
    await openBean(phone, bean.name);
    await fillNewPack(phone, { packCode: 'Лот 1/2' });
  }
  phones.forEach(phone => fireEvent.press(phone.screen.getByRole('button', { name: 'Save' })));

  await waitFor(() => {
    expect(phones.filter(({ screen }) => screen.queryByText(PACK_CODE_TAKEN_MESSAGE))).toHaveLength(
      1,
    );
    expect(phones.filter(({ screen }) => screen.queryByTestId('pack-form')).length).toBe(1);
  });
  expect(await findDocuments('packs', { beanId: bean.id })).toMatchObject([
    { packCode: 'ЛОТ 1/2' },
  ]);
});

test('deleting a pack removes it from the bean', async () => {
  const { bean, phone, detail } = await openOwnBean();
  fireEvent.press(await detail.findByTestId('pack-card'));
  await pressButton(phone.screen, 'Delete pack');
  await pressDialogButton(phone, 'Delete');

  expect(await phone.screen.findByText('No packs yet')).toBeOnTheScreen();
  expect(await findDocuments('packs', { beanId: bean.id })).toEqual([]);
});
