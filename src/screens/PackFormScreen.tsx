import { Screen } from '../components/Screen';

export function PackFormScreen() {
  return <Screen />;
}
