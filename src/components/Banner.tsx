import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../theme/theme';
import { opacity, radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: Action;
  /** Makes the icon and the text a button. */
  onPress?(): void;
  testID?: string;
}

/** The action wraps to its own line when it would leave the text less than this. */
const MIN_BODY_WIDTH = 170;
/** Replaces `MIN_BODY_WIDTH` for a title and message longer than `LONG_TEXT_LENGTH` together. */
const MIN_LONG_BODY_WIDTH = 240;
const LONG_TEXT_LENGTH = 64;

export function Banner({
  title,
  message,
  tone = 'tertiary',
  icon,
  action,
  onPress,
  testID,
}: BannerProps) {
  const { container, content } = useAppTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const isLong = title.length + (message?.length ?? 0) > LONG_TEXT_LENGTH;
  const minBodyWidth = isLong ? MIN_LONG_BODY_WIDTH : MIN_BODY_WIDTH;
  const bodyStyle = [styles.body, { flexBasis: minBodyWidth * fontScale }];
  const body = (
    <Row gap="md">
      {icon && <Icon source={icon} color={content} />}
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="labelLarge" style={{ color: content }}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="bodySmall" style={{ color: content }}>
            {message}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: container }]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [bodyStyle, pressed && styles.pressed]}
        >
          {body}
        </Pressable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action && <Button {...action} variant="text" color={content} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    marginVertical: -spacing.sm,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  // The negative margins offset the banner's padding, and draw a wrapped action up to the text.
  action: { marginVertical: -spacing.sm },
  pressed: { opacity: opacity.pressed },
  texts: { flex: 1 },
});
