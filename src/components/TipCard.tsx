import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePreferences } from '../context/PreferencesContext';
import { useToast } from '../context/ToastContext';
import type { TipId } from '../data/preferences';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

export function TipCard({ tipId, style }: { tipId: TipId; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useAppTheme().colors.onTertiaryContainer;
  const { showError } = useToast();
  const isSeen = usePreferences(state => state.tipsSeen.includes(tipId));
  const dismissTip = usePreferences(state => state.dismissTip);
  if (isSeen) {
    return null;
  }

  return (
    <Row gap="md" align="flex-start" style={[styles.card, style]} testID={`tip-${tipId}`}>
      <Icon source={Lightbulb} color={color} />
      <View style={styles.texts}>
        <AppText variant="labelMedium" color="onTertiaryContainer" isOverline>
          {t('tips.label')}
        </AppText>
        <AppText color="onTertiaryContainer">{t(`tips.${tipId}`)}</AppText>
      </View>
      <IconButton
        icon={X}
        iconSize={size.icon}
        color={color}
        label={t('tips.dismiss')}
        onPress={() => dismissTip(tipId).catch(showError)}
        style={styles.dismiss}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tertiaryContainer,
  },
  texts: { flex: 1, gap: 2 },
  dismiss: { margin: -spacing.md },
}));
