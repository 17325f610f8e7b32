import { getAdminFirestore } from '../../fixtures/admin';
import { createCompany } from '../../fixtures/companies';
import { createPanelSession } from '../../fixtures/panels';
import { createSession, type SessionOptions } from '../../fixtures/sessions';
import { getDemoRoastery } from '../demoRoastery';
import type { Scenario, ScenarioContext } from '../scenario';

/** A4 without the report's margins, in CSS pixels. */
const REPORT_PAGE_SIZE = { width: 698, height: 1018 };

async function captureShareSheet(context: ScenarioContext, name: string, options?: SessionOptions) {
  const { page, t, signIn, capture } = context;
  const { owner } = await createCompany();
  await createSession(owner, { scores: { [owner.userId]: [{}] }, ...options });
  await signIn(owner);
  await page.getByTestId('cupping-row').click();
  for (const label of [t('session.compare'), t('exports.share.title')]) {
    await page.getByRole('button', { name: label }).first().click();
  }
  await page
    .getByText(t('exports.share.sharePdf'))
    .or(page.getByText(t('exports.share.emptyTitle')))
    .waitFor();
  await capture(name);
}

export const share: Scenario = context =>
  captureShareSheet(context, 'share', { status: 'revealed' });

export const shareBlind: Scenario = context =>
  captureShareSheet(context, 'share-blind', { blind: true });

export const shareEmpty: Scenario = context =>
  captureShareSheet(context, 'share-empty', { scores: {} });

export const report: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, openCupping } = context;
  await signIn((await getDemoRoastery()).owner);
  await openCupping('New arrivals');
  await pressButton(t('session.compare'));
  await pressButton(t('exports.share.title'));
  await pressButton(t('exports.share.sharePdf'));
  const reportHtml = await page.locator('#print-frame').getAttribute('srcdoc');
  await page.goto('about:blank');
  await page.setViewportSize(REPORT_PAGE_SIZE);
  await page.setContent(reportHtml ?? '');
  await capture('report');
};

export const company: Scenario = async context => {
  const { page, phone, t, signIn, capture, openTab } = context;
  const { owner } = await createCompany();
  await createPanelSession(owner, { sampleCount: 4, cupperCount: 3 });
  await signIn(owner);
  await openTab('settings');
  const settingsRow = page.getByRole('button', { name: t('exports.company.title') });
  await settingsRow.click();
  const heroTitle = page.getByText(t('exports.company.heroTitle'));
  await heroTitle.waitFor();
  await capture('company');

  const table = t('exports.company.tables.scores.title');
  const exportButton = page.getByRole('button', {
    name: t('exports.company.exportTable', { table }),
  });
  await Promise.all([page.waitForEvent('download'), exportButton.click()]);
  await phone.network.stall();
  await exportButton.click();
  await capture('company-progress');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await phone.network.cut();
  await page.getByText(t('exports.company.offline')).scrollIntoViewIfNeeded();
  await capture('company-offline');

  await phone.network.restore();
  await getAdminFirestore().doc(`members/${owner.userId}`).update({ role: 'chief' });
  await page.getByText(t('exports.company.ownersOnly')).waitFor();
  await capture('company-denied');
};
