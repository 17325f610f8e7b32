import { Screen } from '../components/Screen';

export function SessionScreen() {
  return <Screen />;
}
