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

/** Totals 48 and 52. */
const TWO_CUPPINGS = [
  { ageDays: 5, score: { descriptors: ['plum'] } },
  { ageDays: 10, score: { values: { aroma: 10 }, descriptors: ['plum', 'cocoa'] } },
];

test('the history names the scale of each total', async () => {
  const { detail } = await openCuppedBean([
    { ageDays: 5 },
    { ageDays: 6, form: 'sca2004' },
    { ageDays: 7, form: 'cva' },
  ]);

  await waitFor(() => {
    const [cvaRow, scaRow, standardRow] = detail.getAllByTestId('cupping-row');
    expect(cvaRow).toHaveTextContent(/SCA CVA.*79\.00.*100/);
    expect(scaRow).toHaveTextContent(/SCA 2004.*72\.00.*100/);
    expect(standardRow).toHaveTextContent(/48\.00.*80/);
  });
  expect(detail.getByTestId('bean-hero')).toHaveTextContent(/79\.00Last score\sSCA CVA/);
  expect(detail.getByText('Too few scores for a trend')).toBeOnTheScreen();
});

test("the history shows neither another cupper's total nor a concealed sample", async () => {
  const { chief, barista } = await createTeam();
  const source = await createBeanWithPack(chief);
  const scores = { [chief.userId]: [{}], [barista.userId]: [{ values: { aroma: 10 } }] };
  const table = { sources: [source], participants: [barista], scores };
  await createSession(chief, { ...table, title: 'Revealed table', status: 'revealed' });
  await createSession(chief, { ...table, title: 'Blind table', blind: true });
  const phone = await renderSignedInApp(chief);
  const detail = await openBean(phone, source.bean.name);

  await waitFor(() =>
    expect(detail.getByTestId('cupping-row')).toHaveTextContent(/Revealed table.*48\.00/),
  );
  expect(detail.getByTestId('bean-hero')).toHaveTextContent(/g\s?In stock1Cupping$/);
  expect(detail.queryByText('52.00')).not.toBeOnTheScreen();
});

test('the trend shows the best-scoring age, the descriptors and its points as text', async () => {
  const { phone, detail } = await openCuppedBean(TWO_CUPPINGS);

  expect(await detail.findByTestId('bean-trend')).toHaveTextContent(
    /10 daysBest-scoring age52\.00/,
  );
  expect(detail.getByText(/^Plum × 2$/i)).toBeOnTheScreen();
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

test('a long history opens with one page and loads the rest on request', async () => {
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
