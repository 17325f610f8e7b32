import { Screen } from '../components/Screen';

export function ComparisonScreen() {
  return <Screen />;
}
