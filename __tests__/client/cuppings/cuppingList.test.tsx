import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo, writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { buildSessionDocuments, createSession } from '../../../dev/fixtures/sessions';
import { pressButton } from '../../support/screenActions';
import { renderSignedInApp } from '../../support/renderApp';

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

test('filters combine, and reach cuppings beyond the loaded page', async () => {
  const { owner, chief } = await createTeam();
  await createHistory(owner, 25);
  const participants = [chief];
  const date = getDateDaysAgo;
  await createSession(owner, { title: 'Own', date: date(100), status: 'closed', participants });
  await createSession(owner, { title: 'Solo', date: date(101), status: 'closed' });
  await createSession(chief, { title: 'Other', date: date(102), status: 'closed' });
  await createSession(chief, { title: 'Running', date: date(103) });
  const phone = await renderSignedInApp(owner);
  await phone.screen.findByText('Day 0');
  expect(getTitles(phone)).not.toContain('Own');

  for (const [filter, expectedTitles] of [
    ['Closed', ['Own', 'Solo', 'Other']],
    ['Open', ['Own', 'Solo', 'Other', 'Running']],
    ['Mine', ['Own', 'Solo']],
    ['Shared', ['Own']],
  ]) {
    toggleFilter(phone, filter);
    await waitFor(() => expect(getTitles(phone)).toEqual(expectedTitles));
  }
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

test('rows show my submitted total with its scale, and the hero card my progress', async () => {
  const { chief, barista } = await createTeam();
  const source = await createBeanWithPack(chief);
  const shared = { participants: [barista], sources: [source, source, source] };
  const unsubmitted = { values: { aroma: 10 }, submitted: false };
  await createSession(chief, {
    ...shared,
    title: 'Now',
    scores: { [barista.userId]: [{}, { values: { aroma: 7 } }, unsubmitted] },
  });
  await createSession(chief, {
    ...shared,
    title: 'Graded',
    form: 'cva',
    status: 'revealed',
    scores: { [barista.userId]: [{}], [chief.userId]: [{ values: { aroma: 9 } }] },
  });
  const { screen } = await renderSignedInApp(barista);

  expect(await screen.findByLabelText(/^Now, Open, .* my total 48.50 of 80$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Graded, .*SCA CVA, my total 79.00 of 100$/)).toBeOnTheScreen();
  const hero = within(screen.getByTestId('open-cupping'));
  expect(hero.getByText('2 of 3 samples submitted')).toBeOnTheScreen();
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
