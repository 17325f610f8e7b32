import { waitFor } from '@testing-library/react-native';
import { findDocuments } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import { renderSignedInApp } from './renderApp';
import { findWithin, pressButton } from './screenActions';

/** Presses New cupping on the list, and returns the queries of the form. */
export async function openCuppingForm(phone) {
  await pressButton(phone.screen, 'New cupping');
  return findWithin(phone, 'cupping-form');
}

export async function createSources(creator, names) {
  const sources = [];
  for (const name of names) sources.push(await createBeanWithPack(creator, { name }));
  return sources;
}

/** Opens New cupping for a solo owner who has one pack of each of `names`. */
export async function openSoloForm(names = ['Huila']) {
  const { owner } = await createCompany();
  const sources = await createSources(owner, names);
  const phone = await renderSignedInApp(owner);
  return { owner, sources, phone, form: await openCuppingForm(phone) };
}

export function findDrafts(user) {
  return findDocuments('sessions', { createdBy: user.userId, status: 'draft' });
}

/** Waits for the user's only draft to reach the server. `beanNames` is in table order. */
export async function waitForDraft(user) {
  await waitFor(async () => expect(await findDrafts(user)).toHaveLength(1));
  const [session] = await findDrafts(user);
  const samples = await findDocuments('samples', { sessionId: session.id });
  samples.sort((first, second) => first.position - second.position);
  return { ...session, beanNames: samples.map(sample => sample.beanName) };
}

export function waitForFormExit(phone) {
  return waitFor(() =>
    expect(
      phone.screen.queryByTestId('cupping-form', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
}
