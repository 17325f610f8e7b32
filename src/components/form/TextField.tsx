import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { useInputThemeProps } from '../../hooks/useInputThemeProps';
import { size, spacing, typeScale } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { FieldBox, type FieldProps } from './FieldBox';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  isPassword?: boolean;
  /** A unit shown after the value. */
  suffix?: string;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  error,
  hint,
  disabled,
  style,
  isPassword = false,
  suffix,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const themeProps = useInputThemeProps();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const lineHeight = typeScale.bodyLarge.lineHeight * useWindowDimensions().fontScale;
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <FieldBox
      {...{ label, error, hint, disabled, style, isFocused }}
      pressableProps={{ accessible: false, tabIndex: -1, onPress: focusInput }}
      trailing={
        isPassword && (
          <IconButton
            icon={isPasswordShown ? EyeOff : Eye}
            iconSize={size.icon}
            label={t(isPasswordShown ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
            style={styles.passwordToggle}
          />
        )
      }
    >
      <Row gap="xs">
        <TextInput
          {...themeProps}
          {...(isPassword && PASSWORD_PROPS)}
          ref={inputRef}
          aria-label={label}
          readOnly={disabled}
          secureTextEntry={isPassword && !isPasswordShown}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            themeProps.style,
            styles.input,
            { minHeight: lineHeight },
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {suffix}
          </AppText>
        ) : null}
      </Row>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: {
    minHeight: typeScale.bodyLarge.lineHeight * 2,
    maxHeight: typeScale.bodyLarge.lineHeight * 7,
    textAlignVertical: 'top',
  },
  passwordToggle: { marginRight: -spacing.sm },
});
