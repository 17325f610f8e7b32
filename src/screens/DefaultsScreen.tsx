import { Screen } from '../components/Screen';

export function DefaultsScreen() {
  return <Screen />;
}
