import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { FormTextField } from '../components/form/FormTextField';
import { Screen } from '../components/Screen';
import { useSignInForm } from '../hooks/auth/useSignInForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const { control, submit } = useSignInForm('');
  return (
    <Screen isScrollable>
      <FormTextField control={control} name="email" label={t('auth.email')} inputMode="email" />
      <FormTextField control={control} name="password" label={t('auth.password')} isPassword />
      <Button label={t('auth.signIn')} onPress={submit.run} isBusy={submit.isBusy} />
    </Screen>
  );
}
