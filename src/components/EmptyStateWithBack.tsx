import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** For a stacked screen with nothing to show, where the only next action is to leave it. */
export function EmptyStateWithBack(props: Omit<ComponentProps<typeof EmptyState>, 'action'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props} action={{ label: t('common.goBack'), onPress: navigation.goBack }} />
  );
}
