import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAccountState } from '../context/AccountContext';
import { ConfirmProvider } from '../context/ConfirmContext';
import { DataClientProvider } from '../context/DataClientContext';
import { SignInScreen } from '../screens/SignInScreen';
import { MembershipGate } from './MembershipGate';

/**
 * When a sign-in expires, Sign-in covers the user's screens instead of replacing them, so the form,
 * score or dialog in progress is still there after they sign in again.
 */
export function AuthGate() {
  const { status, user } = useAccountState();
  const isExpired = status === 'expired';

  // A covered field would otherwise keep the focus and receive the typing.
  useEffect(() => {
    if (isExpired) {
      Keyboard.dismiss();
    }
  }, [isExpired]);

  return (
    <>
      {user && (
        <View aria-hidden={isExpired} style={[styles.layer, isExpired && styles.covered]}>
          <DataClientProvider key={user.userId} userId={user.userId} isActive={!isExpired}>
            <ConfirmProvider>
              <MembershipGate />
            </ConfirmProvider>
          </DataClientProvider>
        </View>
      )}
      {status !== 'loading' && status !== 'signedIn' && (
        <View style={styles.layer}>
          <SignInScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: StyleSheet.absoluteFill,
  covered: { opacity: 0, pointerEvents: 'none' },
});
