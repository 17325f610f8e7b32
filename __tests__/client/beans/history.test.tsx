import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { openBean } from '../../support/beanScreens';
import { pressButton } from '../../support/screenActions';
import { renderSignedInApp } from '../../support/renderApp';

const PACK_AGE_DAYS = 40;

async function createCuppedBean(user, cuppings) {
  const source = await createBeanWithPack(user, {}, { roastDate: getDateDaysAgo(PACK_AGE_DAYS) });
  await Promise.all(
    cuppings.map(({ ageDays, score = {}, ...options }) =>
      createSession(user, {
        status: 'closed',
        title: `Day ${ageDays}`,
        date: getDateDaysAgo(PACK_AGE_DAYS - ageDays),
        sources: [source],
        scores: { [user.userId]: [score] },
        ...options,
      }),
    ),
  );
  return source.bean;
}

async function openCuppedBean(cuppings) {
  const { owner } = await createCompany();
  const bean = await createCuppedBean(owner, cuppings);
  const phone = await renderSignedInApp(owner);
  return { phone, detail: await openBean(phone, bean.name) };
}

const ONE_CUPPING_PER_FORM = [
  { ageDays: 5 },
  { ageDays: 6, form: 'sca2004' },
  { ageDays: 7, form: 'cva' },
];

/** Totals 48 and 52. */
const TWO_CUPPINGS = [
  { ageDays: 5, score: { descriptors: ['plum'] } },
  { ageDays: 10, score: { values: { aroma: 10 }, descriptors: ['plum', 'cocoa'] } },
];

test('the history names the scale of each total', async () => {
  const { detail } = await openCuppedBean(ONE_CUPPING_PER_FORM);

  await waitFor(() => {
    const [cvaRow, scaRow, standardRow] = detail.getAllByTestId('cupping-row');
    expect(cvaRow).toHaveTextContent(/SCA CVA.*79\.00.*100/);
    expect(scaRow).toHaveTextContent(/SCA 2004.*72\.00.*100/);
    expect(standardRow).toHaveTextContent(/48\.00.*80/);
  });
  expect(detail.getByTestId('bean-hero')).toHaveTextContent(/79\.00Last score\sSCA CVA/);
});

test('totals on different scales do not form a trend', async () => {
  const { detail } = await openCuppedBean(ONE_CUPPING_PER_FORM);

  await waitFor(() => expect(detail.getByTestId('bean-hero')).toHaveTextContent(/79\.00/));
  expect(detail.getByText('Too few scores for a trend')).toBeOnTheScreen();
});

test("the history omits another cupper's total", async () => {
  const { chief, barista } = await createTeam();
  const scores = { [chief.userId]: [{}], [barista.userId]: [{ values: { aroma: 10 } }] };
  const bean = await createCuppedBean(chief, [
    { ageDays: 5, status: 'revealed', participants: [barista], scores },
  ]);
  const detail = await openBean(await renderSignedInApp(chief), bean.name);

  await waitFor(() => expect(detail.getByTestId('cupping-row')).toHaveTextContent(/48\.00/));
  expect(detail.queryByText('52.00')).not.toBeOnTheScreen();
});

test('the history omits a concealed sample, even for its creator', async () => {
  const { detail } = await openCuppedBean([
    { ageDays: 5, status: 'revealed' },
    { ageDays: 6, status: 'open', blind: true },
  ]);

  await waitFor(() => expect(detail.getByTestId('cupping-row')).toHaveTextContent(/Day 5.*48\.00/));
  expect(detail.getByTestId('bean-hero')).toHaveTextContent(/g\s?In stock1Cupping$/);
});

test('the trend shows the best-scoring age', async () => {
  const { detail } = await openCuppedBean(TWO_CUPPINGS);

  expect(await detail.findByTestId('bean-trend')).toHaveTextContent(
    /10 daysBest-scoring age52\.00/,
  );
});

test('descriptors are counted across cuppings', async () => {
  const { detail } = await openCuppedBean(TWO_CUPPINGS);

  expect(await detail.findByText(/^Plum × 2$/i)).toBeOnTheScreen();
});

test('the trend lists its points as text', async () => {
  const { phone } = await openCuppedBean(TWO_CUPPINGS);
  await pressButton(phone.screen, 'Show as list');

  expect(await phone.screen.findByTestId('sheet')).toHaveTextContent(
    /5 days.*48\.00.*10 days.*52\.00/,
  );
});

test('tapping a point of the trend opens its cupping', async () => {
  const { phone, detail } = await openCuppedBean(TWO_CUPPINGS);
  const chart = within(await detail.findByTestId('bean-trend')).getByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  // The oldest and highest point is in the top right corner.
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 290, locationY: 10 } });

  expect(await phone.screen.findByRole('heading', { name: 'Day 10' })).toBeOnTheScreen();
});

test('a long history loads its later pages on request', async () => {
  const cuppings = Array.from({ length: 25 }, (_, ageDays) => ({
    ageDays,
    score: ageDays === 2 ? { values: { aroma: 10 } } : {},
  }));
  const { phone, detail } = await openCuppedBean(cuppings);
  expect(await detail.findByText('20+')).toBeOnTheScreen();

  await pressButton(phone.screen, 'Include earlier');
  await waitFor(() =>
    expect(detail.getByTestId('bean-trend')).toHaveTextContent(/^2 daysBest-scoring age/),
  );
  expect(detail.getByTestId('bean-hero')).toHaveTextContent(/25Cuppings/);
});
