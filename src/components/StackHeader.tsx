import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  onBack?(): void;
}

/** `children` are the trailing actions. */
export function StackHeader({ title, onBack, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack ?? navigation.goBack} />
      <AppText
        role={title ? 'heading' : undefined}
        variant="titleLarge"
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
  header: { padding: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
