import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { formatElapsedTime, getLatestCue } from '../../../domain/tableTimer';
import { joinDetails } from '../../i18n/labels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, opacity, radius, size, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface TimerButtonProps {
  /** Null while the timer is stopped. */
  elapsedSeconds: number | null;
  onPress(): void;
}

const CUE_DISPLAY_SECONDS = 60;

export function TimerButton({ elapsedSeconds, onPress }: TimerButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const seconds = elapsedSeconds ?? 0;
  const latestCue = getLatestCue(seconds);
  const cue = latestCue && seconds - latestCue.seconds < CUE_DISPLAY_SECONDS ? latestCue : null;
  const text = joinDetails(
    elapsedSeconds !== null && formatElapsedTime(seconds),
    cue && t(`session.timer.cues.${cue.id}.label`),
  );
  const color = cue ? 'onPrimary' : 'primary';

  return (
    <Pressable
      role="button"
      aria-label={`${t('session.timer.title')} ${text}`.trim()}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Row gap="xs" style={[styles.pill, cue && styles.cuePill]}>
        <Icon source={cue ? BellRing : Timer} color={colors[color]} />
        {text !== '' && (
          <AppText
            variant="labelLarge"
            color={color}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {text}
          </AppText>
        )}
      </Row>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceContainerHigh,
  },
  cuePill: { backgroundColor: colors.primary },
}));
