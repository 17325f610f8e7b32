import { Screen } from '../components/Screen';

export function BeanFormScreen() {
  return <Screen />;
}
