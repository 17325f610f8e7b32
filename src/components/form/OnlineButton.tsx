import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';
import { FieldMessage } from './FieldMessage';

/** A button for a callable. Offline, it is disabled with a note that says why. */
export function OnlineButton(props: Omit<ComponentProps<typeof Button>, 'disabled'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View>
      <Button {...props} disabled={!isOnline} />
      <View style={styles.note}>
        <FieldMessage hint={isOnline ? undefined : t('common.needsConnection')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'center' } });
