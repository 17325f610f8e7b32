import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/theme';
import { radius, size, spacing } from '../theme/tokens';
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
  testID?: string;
}

export function Banner({ title, message, tone = 'tertiary', icon, action, testID }: BannerProps) {
  const { container, content } = useAppTheme().tones[tone];
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: container }]}>
      <Row gap="md" style={styles.body}>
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
      {action && <Button {...action} variant="text" color={content} />}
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
    paddingRight: spacing.xs,
    borderRadius: radius.card,
  },
  // The action wraps to its own line when it would leave the text less than `flexBasis`.
  body: {
    flexGrow: 1,
    flexBasis: 170,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
});
