import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, size, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  onBack?(): void;
}

/** A longer title would not fit on one line at the large size. */
const MAX_LARGE_TITLE_LENGTH = 24;

/** `children` are the trailing actions. */
export function StackHeader({ title, onBack, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isCompact = width < size.compactWidth || (title?.length ?? 0) > MAX_LARGE_TITLE_LENGTH;
  return (
    <Row style={styles.header}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack ?? navigation.goBack} />
      <AppText
        role={title ? 'heading' : undefined}
        variant={isCompact ? 'titleMedium' : 'titleLarge'}
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, padding: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1, marginLeft: spacing.xs },
});
