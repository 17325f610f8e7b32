import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { EmailText } from '../EmailText';
import { Row } from '../Row';
import { DeleteAccountSheet } from '../settings/DeleteAccountSheet';
import { SignOutButton } from './SignOutButton';

/** The account's actions for a user who has no company, and so no Settings. */
export function AccountLinks({ email }: { email: string }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <View style={styles.container}>
      <EmailText variant="bodySmall" color="onSurfaceVariant" style={styles.email}>
        {t('auth.setup.signedInAs', { email })}
      </EmailText>
      <Row isWrapping style={styles.buttons}>
        <SignOutButton />
        <Button
          variant="destructiveText"
          label={t('settings.deleteAccount.action')}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      <DeleteAccountSheet isVisible={isDeleting} onDismiss={() => setIsDeleting(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  email: { textAlign: 'center' },
  buttons: { justifyContent: 'center' },
});
