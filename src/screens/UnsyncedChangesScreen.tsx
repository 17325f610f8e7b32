import { Screen } from '../components/Screen';

export function UnsyncedChangesScreen() {
  return <Screen />;
}
