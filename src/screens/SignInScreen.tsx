import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { BrandHeader } from '../components/auth/BrandHeader';
import { EntryScreen } from '../components/auth/EntryScreen';
import { InviteCodeButton } from '../components/auth/InviteCodeButton';
import { SignInNotices } from '../components/auth/SignInNotices';
import { Button } from '../components/Button';
import { EMAIL_INPUT_PROPS } from '../components/form/emailInputProps';
import { FormTextField } from '../components/form/FormTextField';
import { RefusalBanner } from '../components/form/RefusalBanner';
import { useAccountState } from '../context/AccountContext';
import { usePendingInvite } from '../context/PendingInviteContext';
import { useSignInForm } from '../hooks/auth/useSignInForm';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';

export function SignInScreen() {
  const { t } = useTranslation();
  const { status, user } = useAccountState();
  const { invite } = usePendingInvite();
  const { mode, changeMode, resetEmail, control, setFocus, request } = useSignInForm(
    user?.email ?? '',
  );
  const isRegistering = mode === 'register';
  const hasPassword = mode !== 'reset';

  // While the sign-in is expired, a back press must not reach or close the covered screens.
  useAndroidBackButton(() => {
    if (mode !== 'signIn') {
      changeMode('signIn');
    } else if (status !== 'expired') {
      BackHandler.exitApp();
    }
  });

  return (
    <EntryScreen>
      <BrandHeader
        icon={Coffee}
        title={mode === 'signIn' ? t('common.appName') : t(`auth.titles.${mode}`)}
        titleVariant={mode === 'signIn' ? 'displaySmall' : undefined}
        subtitle={t(`auth.subtitles.${mode}`)}
      />
      <SignInNotices resetEmail={resetEmail} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        textContentType="username"
        returnKeyType={hasPassword ? 'next' : 'send'}
        onSubmitEditing={() => (hasPassword ? setFocus('password') : request.run())}
      />
      {hasPassword && (
        <FormTextField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={isRegistering ? t('auth.passwordHint', { min: LIMITS.password.min }) : undefined}
          isPassword
          autoComplete={isRegistering ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={() => request.run()}
        />
      )}
      <RefusalBanner message={request.refusal} />
      <Button label={t(`auth.${mode}`)} onPress={request.run} isBusy={request.isBusy} />
      {mode === 'signIn' && (
        <Button
          variant="tonal"
          label={t('auth.startRegistration')}
          onPress={() => changeMode('register')}
        />
      )}
      <View>
        <Button
          variant="text"
          label={t(mode === 'signIn' ? 'auth.forgotPassword' : 'auth.backToSignIn')}
          onPress={() => changeMode(mode === 'signIn' ? 'reset' : 'signIn')}
        />
        {hasPassword && !invite && status !== 'expired' && <InviteCodeButton />}
      </View>
    </EntryScreen>
  );
}
