import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, type StyleProp, type ViewStyle } from 'react-native';

import { useInputThemeProps } from '../hooks/useInputThemeProps';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the screen-reader label. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const themeProps = useInputThemeProps();
  return (
    <Row style={[styles.field, style]}>
      <Icon source={Search} color={colors.onSurfaceVariant} />
      <TextInput
        {...themeProps}
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[themeProps.style, styles.input]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          iconSize={size.icon}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceContainerHigh,
  },
  input: { flex: 1, minHeight: size.touchTarget },
}));
