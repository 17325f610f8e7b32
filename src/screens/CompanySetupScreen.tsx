import { Screen } from '../components/Screen';

export function CompanySetupScreen() {
  return <Screen />;
}
