import { fireEvent, waitFor } from '@testing-library/react-native';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo, writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { buildSessionDocuments, createSession } from '../../../dev/fixtures/sessions';
import { renderSignedInApp } from '../../support/renderApp';
import { findWithin, pressButton } from '../../support/screenActions';

/** Creates `sessionCount` revealed personal sessions, one a day, titled by their age in days. */
async function createHistory(creator, sessionCount) {
  const sources = [await createBeanWithPack(creator)];
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const options = { title: `Day ${index}`, date: getDateDaysAgo(index), status: 'revealed' };
    return buildSessionDocuments(creator, { ...options, sources }).session;
  });
  await writeDocuments({ sessions });
}

function getTitles(phone) {
  return phone.screen
    .UNSAFE_getByProps({ testID: 'cupping-list' })
    .props.data.map(session => session.title);
}

function toggleFilter(phone, name) {
  fireEvent.press(phone.screen.getByRole('checkbox', { name }));
}

describe('filters', () => {
  /** Renders a full page of revealed sessions, followed by four older ones that the filters match. */
  async function renderLongList() {
    const { owner, chief } = await createTeam();
    await createHistory(owner, 25);
    const olderSessions = [
      [owner, { title: 'Own', status: 'closed', participants: [chief] }],
      [owner, { title: 'Solo', status: 'closed' }],
      [chief, { title: 'Other', status: 'closed' }],
      [chief, { title: 'Running' }],
    ];
    for (const [index, [creator, options]] of olderSessions.entries()) {
      await createSession(creator, { ...options, date: getDateDaysAgo(100 + index) });
    }
    const phone = await renderSignedInApp(owner);
    await phone.screen.findByText('Day 0');
    return phone;
  }

  test('match cuppings beyond the loaded page', async () => {
    const phone = await renderLongList();
    expect(getTitles(phone)).not.toContain('Own');

    toggleFilter(phone, 'Closed');
    await waitFor(() => expect(getTitles(phone)).toEqual(['Own', 'Solo', 'Other']));
  });

  test('combine', async () => {
    const phone = await renderLongList();
    toggleFilter(phone, 'Closed');

    for (const [filterName, expectedTitles] of [
      ['Open', ['Own', 'Solo', 'Other', 'Running']],
      ['Mine', ['Own', 'Solo']],
      ['Shared', ['Own']],
    ]) {
      toggleFilter(phone, filterName);
      await waitFor(() => expect(getTitles(phone)).toEqual(expectedTitles));
    }
  });
});

test('the end of the list loads older cuppings, newest first', async () => {
  const { owner } = await createCompany();
  await createHistory(owner, 45);
  const phone = await renderSignedInApp(owner);
  await phone.screen.findByText('Day 0');

  for (const expectedCount of [40, 45]) {
    fireEvent(phone.screen.getByTestId('cupping-list'), 'endReached');
    await waitFor(() => expect(getTitles(phone)).toHaveLength(expectedCount));
  }
  expect(getTitles(phone)).toEqual(Array.from({ length: 45 }, (_, index) => `Day ${index}`));
});

test('a filter with no match offers to clear the filters', async () => {
  const { owner } = await createCompany();
  await createHistory(owner, 1);
  const phone = await renderSignedInApp(owner);
  await phone.screen.findByText('Day 0');

  toggleFilter(phone, 'Shared');
  await pressButton(phone.screen, 'Clear filters');

  expect(await phone.screen.findByText('Day 0')).toBeOnTheScreen();
});

async function renderScoredSessions() {
  const { chief, barista } = await createTeam();
  const source = await createBeanWithPack(chief);
  const sharedOptions = { participants: [barista], sources: [source, source, source] };
  const unsubmittedScore = { values: { aroma: 10 }, submitted: false };
  await createSession(chief, {
    ...sharedOptions,
    title: 'Now',
    scores: { [barista.userId]: [{}, { values: { aroma: 7 } }, unsubmittedScore] },
  });
  await createSession(chief, {
    ...sharedOptions,
    title: 'Graded',
    form: 'cva',
    status: 'revealed',
    scores: { [barista.userId]: [{}], [chief.userId]: [{ values: { aroma: 9 } }] },
  });
  return renderSignedInApp(barista);
}

test("a row shows the user's mean submitted total with its scale", async () => {
  const { screen } = await renderScoredSessions();

  expect(await screen.findByLabelText(/^Now, Open, .* my total 48.50 of 80$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Graded, .*SCA CVA, my total 79.00 of 100$/)).toBeOnTheScreen();
});

test("the open cupping's card shows the user's progress", async () => {
  const card = await findWithin(await renderScoredSessions(), 'open-cupping');

  expect(await card.findByText('2 of 3 samples submitted')).toBeOnTheScreen();
});

test('every open cupping in the list has its samples cached without being opened', async () => {
  const { chief, barista } = await createTeam();
  const sources = [await createBeanWithPack(chief)];
  const sampleIds = [];
  for (let index = 0; index < 9; index++) {
    const { session } = await createSession(chief, { sources, participants: [barista] });
    sampleIds.push(...session.sampleIds);
  }
  const phone = await renderSignedInApp(barista);

  await waitFor(() => {
    const cachedSamples = [...phone.databases.cache.entries]
      .filter(([key]) => key.includes('samples'))
      .join();
    expect(sampleIds.filter(sampleId => !cachedSamples.includes(sampleId))).toEqual([]);
  });
});
