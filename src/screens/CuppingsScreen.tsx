import { Screen } from '../components/Screen';

export function CuppingsScreen() {
  return <Screen />;
}
