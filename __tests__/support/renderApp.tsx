import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../../App';
import type { Credentials } from '../../dev/fixtures/accounts';
import { openTab } from './screenActions';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

function PhoneRoot({ phone }: { phone: TestPhone }) {
  const { services } = useStore(phone.processStore);
  return <View testID={phone.id}>{services && <App services={services} />}</View>;
}

/** Renders every phone in one root, because Testing Library sends events only to the last root. */
export function renderApp(...phones: TestPhone[]) {
  return render(
    <View>
      {phones.map(phone => (
        <PhoneRoot key={phone.id} phone={phone} />
      ))}
    </View>,
  );
}

/** Renders the app on a new phone where `user` is signed in. */
export async function renderSignedInApp(user: Credentials, options: TestPhoneOptions = {}) {
  const phone = await createTestPhone({ ...options, user });
  renderApp(phone);
  return phone;
}

/** Renders the app on one new phone for each of `users`, and returns the phones in that order. */
export async function renderSignedInApps(...users: Credentials[]) {
  const phones: TestPhone[] = [];
  for (const user of users) phones.push(await createTestPhone({ user }));
  renderApp(...phones);
  return phones;
}

export async function renderSignedInTab(user: Credentials, tabName: string) {
  const phone = await renderSignedInApp(user);
  await openTab(phone, tabName);
  return phone;
}
