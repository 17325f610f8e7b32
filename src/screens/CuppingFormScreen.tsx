import { Screen } from '../components/Screen';

export function CuppingFormScreen() {
  return <Screen />;
}
