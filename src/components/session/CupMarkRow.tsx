import Coffee from 'lucide-react-native/icons/coffee';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CUP_INDEXES, getImpliedCups } from '../../../domain/cupMarks';
import { MARK_PENALTIES, type CupMark, type CupMarks } from '../../../domain/scoring';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacity, radius, size, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface CupMarkRowProps {
  mark: CupMark;
  cups: CupMarks;
  disabled: boolean;
  onToggle(cupIndex: number): void;
}

export function CupMarkRow({ mark, cups, disabled, onToggle }: CupMarkRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isExplained, setIsExplained] = useState(false);
  const name = t(`session.marks.${mark}`);
  const markedCups = cups[mark] ?? [];
  const penalty = MARK_PENALTIES[mark];

  return (
    <View testID={`mark-${mark}`}>
      <Pressable
        role="button"
        aria-expanded={isExplained}
        hitSlop={{ top: spacing.md }}
        onPress={() => setIsExplained(!isExplained)}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <Row isWrapping align="baseline" style={styles.labels}>
          <AppText color="onSurfaceVariant" style={styles.name}>
            {name}
          </AppText>
          {markedCups.length > 0 ? (
            <AppText variant="labelLarge" color="error" isTabular>
              {t('session.cups.deduction', { points: penalty * markedCups.length })}
            </AppText>
          ) : (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('session.cups.penalty', { points: penalty })}
            </AppText>
          )}
        </Row>
        {isExplained && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t(`session.markHints.${mark}`)}
          </AppText>
        )}
      </Pressable>
      <View style={styles.cups}>
        {CUP_INDEXES.map(cupIndex => {
          const isMarked = markedCups.includes(cupIndex);
          const isDisabled = disabled || getImpliedCups(cups, mark).includes(cupIndex);
          const color = isMarked ? 'onErrorContainer' : 'onSurfaceVariant';
          return (
            <Pressable
              key={cupIndex}
              role="checkbox"
              aria-label={t('session.cups.cup', { name, number: cupIndex + 1 })}
              aria-checked={isMarked}
              disabled={isDisabled}
              onPress={() => onToggle(cupIndex)}
              style={({ pressed }) => [
                styles.cup,
                isMarked && styles.markedCup,
                isDisabled && (isMarked ? styles.fixedCup : styles.disabledCup),
                pressed && styles.pressed,
              ]}
            >
              <Icon source={isMarked ? X : Coffee} color={colors[color]} />
              <AppText variant="labelSmall" color={color} allowFontScaling={false}>
                {cupIndex + 1}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingVertical: spacing.sm },
  labels: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
  cups: { flexDirection: 'row', gap: spacing.xs },
  cup: {
    flex: 1,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.surfaceContainerHigh,
    backgroundColor: colors.surfaceContainerHigh,
  },
  markedCup: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  fixedCup: { borderColor: colors.errorContainer },
  disabledCup: { backgroundColor: colors.surfaceContainer },
}));
