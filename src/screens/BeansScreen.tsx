import { Screen } from '../components/Screen';

export function BeansScreen() {
  return <Screen />;
}
