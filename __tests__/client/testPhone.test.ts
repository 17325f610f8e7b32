import { waitFor } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createCompany } from '../../dev/fixtures/companies';
import { createTestPhone } from '../support/testPhone';

async function createOwnerPhone() {
  const { owner } = await createCompany();
  return { owner, phone: await createTestPhone({ user: owner }) };
}

test('a test phone reaches Firestore only while its network is not cut', async () => {
  const { owner, phone } = await createOwnerPhone();
  const readMember = () =>
    getDocFromServer(doc(phone.services.firebase.firestore, 'members', owner.uid));
  expect((await readMember()).exists()).toBe(true);

  await phone.network.cut();
  await expect(readMember()).rejects.toMatchObject({ code: 'unavailable' });

  await phone.network.restore();
  expect((await waitFor(readMember)).exists()).toBe(true);
});

test('a callable times out while the network is stalled', async () => {
  const { phone } = await createOwnerPhone();
  const callFunction = timeout =>
    httpsCallable(phone.services.firebase.functions, 'getServerTime', { timeout })(null);
  await callFunction(60_000);

  await phone.network.stall();

  await expect(callFunction(1000)).rejects.toMatchObject({ code: 'functions/deadline-exceeded' });
});
