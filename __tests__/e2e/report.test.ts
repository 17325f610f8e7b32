import { getBrowser } from '../../dev/chromium/browser';
import { buildSessionDocuments } from '../../dev/fixtures/sessions';
import { buildComparison } from '../../domain/comparison';
import { buildReportHtml } from '../../src/exports/report/reportHtml';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';

test.each(['Кения; "АА"', '=1+1', '</title><img src=x>', 'First line\nSecond line'])(
  'the rendered report shows %j as text wherever a user can type it',
  async text => {
    const line = text.replace('\n', ' ');
    const owner = { userId: 'owner', companyId: 'company' };
    const bean = { id: 'bean', name: line, region: line, originCountry: 'KE', process: 'washed' };
    const pack = { id: 'pack', packCode: line, roastDate: '2026-03-05' };
    const { session, samples, scores } = buildSessionDocuments(owner, {
      title: line,
      grindProfile: line,
      status: 'revealed',
      sources: [{ bean, pack }],
      scores: { [owner.userId]: [{ notes: text, customDescriptors: [line] }] },
    });
    const comparison = buildComparison(
      session,
      [{ userId: owner.userId, name: line }],
      samples,
      scores,
    );
    const page = await (await getBrowser()).newPage();
    await page.setContent(
      buildReportHtml(
        { t: createI18n('en').t, formatters: createFormatters('en') },
        { session, comparison, companyName: line, includesNames: true },
      ),
    );

    expect(await page.locator('.notes').innerText()).toBe(text);
    expect(await page.locator('.company, h1, h3, .code, .chip, .cupper').allInnerTexts()).toEqual(
      Array(6).fill(line),
    );
    expect(await page.locator('img').count()).toBe(0);
    await page.close();
  },
);
