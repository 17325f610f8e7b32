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
    <View style={[styles.card, style]} testID={`tip-${tipId}`}>
      <Row>
        <Icon source={Lightbulb} size={size.iconSmall} color={color} />
        <AppText variant="labelMedium" color="onTertiaryContainer" isOverline style={styles.label}>
          {t('tips.label')}
        </AppText>
        <IconButton
          icon={X}
          iconSize={size.icon}
          color={color}
          label={t('tips.dismiss')}
          onPress={() => dismissTip(tipId).catch(showError)}
          style={styles.dismiss}
        />
      </Row>
      <AppText color="onTertiaryContainer" style={styles.message}>
        {t(`tips.${tipId}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tertiaryContainer,
  },
  label: { flex: 1 },
  dismiss: { marginRight: -spacing.md },
  // Overlaps the bottom of the button's touch target, and lets touches through to it.
  message: { marginTop: -spacing.sm, pointerEvents: 'none' },
}));
