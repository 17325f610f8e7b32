import type { ComponentProps } from 'react';

import { COMPACT_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../AppText';

/** Text in a cell of fixed size. `useTableLayout` scales the cells by the same limit. */
export function TableText(props: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="labelMedium"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
