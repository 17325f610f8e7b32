import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '../theme/tokens';
import { AppText } from './AppText';

interface EmailTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  /** An e-mail address, or a sentence that ends in one. */
  children: string;
}

const ZERO_WIDTH_SPACE = '\u200B';
const SEPARATOR_PATTERN = /[@._+]/g;

/** In a narrow window or with large text, wraps an address at a separator instead of in a word. */
export function EmailText({ children, ...textProps }: EmailTextProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= size.compactWidth) {
    return <AppText {...textProps}>{children}</AppText>;
  }
  // A copied address would include the zero-width spaces, and be invalid.
  return (
    <AppText {...textProps} selectable={false}>
      {children.replace(SEPARATOR_PATTERN, `${ZERO_WIDTH_SPACE}$&`)}
    </AppText>
  );
}
