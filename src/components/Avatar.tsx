import { StyleSheet, View } from 'react-native';

import { getInitials } from '../i18n/labels';
import type { Tone } from '../theme/theme';
import { radius, size as sizes } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = sizes.avatar }: AvatarProps) {
  const { container, content } = useAppTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: container }]}
    >
      <AppText
        variant={size < sizes.avatar ? 'labelMedium' : 'labelLarge'}
        allowFontScaling={false}
        style={{ color: content }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
