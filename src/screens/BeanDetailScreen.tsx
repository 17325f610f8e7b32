import { Screen } from '../components/Screen';

export function BeanDetailScreen() {
  return <Screen />;
}
