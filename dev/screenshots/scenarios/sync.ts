import { fillField } from '../../chromium/actions';
import { getAdminFirestore } from '../../fixtures/admin';
import { createCompany, createTeam } from '../../fixtures/companies';
import { writeDocuments } from '../../fixtures/documents';
import { createBean, createBeanWithPack, createPack } from '../../fixtures/inventory';
import { createSession } from '../../fixtures/sessions';
import type { Scenario } from '../scenario';

/** One offline score: waiting, late for the reveal, and left over after a removal. */
export const changes: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton, goBack } = context;
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, {
    title: 'Monday production table, second flight',
    sources: [await createBeanWithPack(chief, { name: 'Finca El Paraíso Pink Bourbon' })],
    participants: [barista],
    scores: {
      [barista.userId]: [
        {
          values: { aroma: 8, acidity: 8.5 },
          descriptors: ['blueberry', 'jasmine'],
          notes: 'Sweeter as it cools',
        },
      ],
    },
  });
  await signIn(barista);
  await page.getByText(session.title).last().click();
  await page
    .getByTestId('attribute-aroma')
    .getByText(/8[.,]00/)
    .waitFor();
  await phone.network.cut();
  await pressButton(t('session.increase', { name: t('attributes.aroma') }));
  await goBack();
  await page.getByText(t('sync.waitingCount', { count: 1 })).waitFor();
  await capture('banner-offline');
  await pressButton(t('sync.view'));
  await page.getByTestId('unsynced-change').waitFor();
  await capture('waiting');

  await writeDocuments({ sessions: [{ ...session, status: 'revealed', updatedAt: Date.now() }] });
  await phone.network.restore();
  await page.getByText(t('sync.refusals.session-not-open')).waitFor();
  await capture('refused');

  await getAdminFirestore().doc(`members/${barista.userId}`).delete();
  await page.getByText(t('auth.setup.title')).first().waitFor();
  await capture('banner-removed');
  await pressButton(t('sync.view'));
  await page.getByText(t('sync.refusals.not-member')).waitFor();
  await capture('removed');
  await pressButton(t('common.moreActions'));
  await pressButton(t('sync.discard.action'));
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('discard');
  await pressButton(t('sync.discard.action'));
  await page.getByText(t('sync.empty.title')).waitFor();
  await capture('empty');
};

/** Two scores that wait on a stalled connection, and are refused once their cupping is deleted. */
export const severalChanges: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton, goBack, openCupping } = context;
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, {
    sources: [await createBeanWithPack(chief), await createBeanWithPack(chief, { name: 'Huila' })],
    participants: [barista],
  });
  await signIn(barista);
  await openCupping(session.title);
  await page.getByRole('tab', { name: 'Huila' }).waitFor();
  await phone.network.stall();
  await pressButton(t('session.submitAndNext'));
  await pressButton(t('session.increase', { name: t('attributes.aroma') }));
  await goBack();
  await page.getByText(t('sync.syncing')).waitFor();
  await capture('banner-syncing');
  await pressButton(t('sync.view'));
  await getAdminFirestore().doc(`sessions/${session.id}`).delete();
  await phone.network.restore();
  await page.getByText(t('sync.discardAll')).scrollIntoViewIfNeeded();
  await capture('bulk-actions');
  await pressButton(t('common.moreActions'));
  await capture('menu');
};

/** A pack added offline whose ID another phone has taken, and the cupping that waits behind it. */
export const takenPackCode: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton, goBack, openTab, openBean } = context;
  const packCode = 'GH-031';
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  await signIn(owner);
  await openTab('beans');
  await openBean(bean.name);
  await page.getByText(t('beans.detail.noPacksTitle')).waitFor();
  await phone.network.cut();
  await pressButton(t('beans.detail.addPack'));
  await fillField(page, t('beans.pack.packCode'), packCode);
  await fillField(page, t('beans.pack.weight'), '250');
  await pressButton(t('common.save'));
  await pressButton(t('beans.detail.cup'));
  await pressButton(t('common.create'));
  await page.getByTestId('session-screen').waitFor();
  await goBack();
  await goBack();
  await createPack(owner, bean, { packCode });
  await phone.network.restore();
  await pressButton(t('sync.view'));
  await page.getByText(t('sync.refusals.pack-code-taken')).waitFor();
  await capture('pack-code-taken');
};
