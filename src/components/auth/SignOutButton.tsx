import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/settings/useSignOut';
import { Button } from '../Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <Button variant="text" label={t('settings.signOut.action')} onPress={signOut.run} />;
}
