import { fireEvent } from '@testing-library/react-native';

import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { buildScoreWithTotal } from '../../../dev/fixtures/panels';
import { createSession } from '../../../dev/fixtures/sessions';
import { openOnlyCupping } from '../../support/comparisonScreen';
import { exportRows, parseCsv, pressAndShare, pressLabel } from '../../support/exportedFiles';
import { renderSignedInApp } from '../../support/renderApp';

async function openShareSheet(user, options = {}) {
  const isRussian = options.languageCode === 'ru';
  const phone = await renderSignedInApp(user, options);
  await openOnlyCupping(phone);
  await pressLabel(phone, isRussian ? 'Сравнить' : 'Compare');
  await pressLabel(phone, isRussian ? 'Поделиться итогами' : 'Share results');
  return phone;
}

async function exportReport(phone) {
  return (await pressAndShare(phone, 'Share PDF', 'pdfs')).html;
}

/** A revealed sample that the chief scored 80 and the barista 78.25; the owner did not submit. */
async function createRevealedCupping() {
  const { owner, chief, barista } = await createTeam();
  await createSession(chief, {
    title: 'Kenya offers',
    date: '2026-03-05',
    status: 'revealed',
    form: 'sca2004',
    participants: [barista, owner],
    scores: {
      [chief.userId]: [buildScoreWithTotal(80)],
      [barista.userId]: [{ values: { aroma: 10, flavor: 10, body: 4.25 } }],
      [owner.userId]: [{ submitted: false, notes: 'Unfinished' }],
    },
  });
  return barista;
}

test("the CSV holds a score's every field, with users' text intact", async () => {
  const { owner } = await createCompany();
  const source = await createBeanWithPack(owner, { name: 'Кения; "АА"' }, { packCode: '3-12' });
  const { session, scores } = await createSession(owner, {
    title: '=1+1',
    date: '2026-03-05',
    createdAt: Date.UTC(2026, 2, 5, 9, 30),
    status: 'revealed',
    form: 'cva',
    sources: [source],
    scores: {
      [owner.userId]: [
        {
          values: { fragrance: 8 },
          cups: { nonUniform: [2, 0], defective: [2] },
          defectTypes: ['potato'],
          descriptors: ['plum', 'cocoa'],
          customDescriptors: ['<img src=x>'],
          notes: 'First line\nSecond line',
        },
      ],
    },
  });
  const file = await pressAndShare(await openShareSheet(owner), 'Share CSV', 'files');

  expect(file).toMatchObject({ fileName: '2026-03-05 =1+1.csv', mimeType: 'text/csv' });
  expect(parseCsv(file.content)).toMatchObject([
    {
      Cupping: "'=1+1",
      Date: '2026-03-05',
      Bean: 'Кения; "АА"',
      'Pack ID': "'3-12",
      Cupper: 'Owner',
      Form: 'SCA CVA',
      Total: '73',
      Fragrance: '8',
      Overall: '5',
      'Non-uniform': '#1, #3',
      Defective: '#3',
      'Defect types': 'Potato',
      Descriptors: 'Plum, Cocoa',
      'Custom descriptors': '<img src=x>',
      Notes: 'First line\nSecond line',
      Submitted: 'Yes',
      'Updated, UTC': '2026-03-05 09:30:00',
      'User key': owner.userId,
      'Company key': owner.companyId,
      'Cupping key': session.id,
      'Sample key': session.sampleIds[0],
      'Score key': scores[0].id,
    },
  ]);
});

describe('the files of a revealed cupping', () => {
  let html, namedHtml, offlineHtml, offlineRows;
  beforeAll(async () => {
    const phone = await openShareSheet(await createRevealedCupping());
    const toggleNames = () =>
      fireEvent.press(phone.screen.getByRole('switch', { name: 'Show cupper names' }));
    html = await exportReport(phone);
    toggleNames();
    namedHtml = await exportReport(phone);
    toggleNames();

    phone.setForeground(false);
    await phone.network.cut();
    await phone.restart();
    await openOnlyCupping(phone);
    await pressLabel(phone, 'Compare');
    await pressLabel(phone, 'Share results');
    offlineHtml = await exportReport(phone);
    offlineRows = await exportRows(phone, 'Share CSV');
  });

  test("have the cupping's results in the report", () => {
    expect(html).toMatch(/Harbour Roastery.*5 March 2026.*▲ 1\.75.*79\.13/s);
  });

  test('omit an unsubmitted score from the report', () => {
    expect(html).not.toContain('Unfinished');
  });

  test('number the cuppers in the report by default', () => {
    expect(html).toMatch(/Cupper 1.*Cupper 2/s);
    expect(html).not.toMatch(/Chief|Barista/);
  });

  test('name the cuppers in the report when the switch is on', () => {
    expect(namedHtml).toMatch(/Chief.*Barista/s);
  });

  test('are complete after an offline restart', () => {
    expect(offlineHtml).toBe(html);
    expect(offlineRows.map(row => row.Total)).toEqual(['80', '78.25']);
  });
});

describe('in Russian', () => {
  let html, defaultRows, decimalPointRows;
  beforeAll(async () => {
    const phone = await openShareSheet(await createRevealedCupping(), { languageCode: 'ru' });
    ({ html } = await pressAndShare(phone, 'Отправить PDF', 'pdfs'));
    defaultRows = await exportRows(phone, 'Отправить CSV');
    fireEvent.press(phone.screen.getByRole('radio', { name: '8.25' }));
    decimalPointRows = await exportRows(phone, 'Отправить CSV');
  });

  test('the report is localized', () => {
    expect(html).toMatch(/Отчёт о каппинге.*5 марта 2026.*79,13/s);
  });

  test('the CSV has a decimal comma by default', () => {
    expect(defaultRows[1]['Итог']).toBe('78,25');
  });

  test('the CSV has a decimal point on request', () => {
    expect(decimalPointRows[1]['Итог']).toBe('78.25');
  });
});

test('before Reveal, the files of a blind cupping hold no key, even for its creator', async () => {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner);
  const { session } = await createSession(owner, {
    blind: true,
    sources: [{ bean, pack }],
    scores: { [owner.userId]: [{}] },
  });
  const phone = await openShareSheet(owner);
  const html = await exportReport(phone);
  const rows = await exportRows(phone, 'Share CSV');

  expect(html).toContain(`<h3>${session.sampleCodes[0]}</h3>`);
  expect(rows).toMatchObject([{ 'Blind code': session.sampleCodes[0] }]);
  const keyValues = [bean.id, bean.region, 'Ethiopia', 'Natural', pack.id, pack.packCode];
  const output = html + JSON.stringify(rows);
  expect(keyValues.filter(value => output.includes(value))).toEqual([]);
});

test('a barista who created an open cupping exports only their own scores', async () => {
  const { chief, barista } = await createTeam();
  await createSession(barista, {
    participants: [chief],
    scores: { [barista.userId]: [{ notes: 'Mine' }], [chief.userId]: [{ notes: 'Hidden' }] },
  });
  const phone = await openShareSheet(barista);

  expect((await exportRows(phone, 'Share CSV')).map(row => row.Notes)).toEqual(['Mine']);
  expect(await exportReport(phone)).not.toContain('Hidden');
});

test('a cupping without a submitted score offers no file', async () => {
  const { owner } = await createCompany();
  await createSession(owner);
  const phone = await openShareSheet(owner);

  await phone.screen.findByText('Nothing to share yet');
  expect(phone.screen.queryByText('Share PDF')).not.toBeOnTheScreen();
});
