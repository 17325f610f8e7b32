import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radius = { chip: 8, field: 12, card: 16, hero: 28, full: 999 } as const;

export const size = {
  touchTarget: 48,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  avatar: 40,
  tabBar: 64,
  floatingButton: 56,
  /** A narrower window takes smaller titles. */
  compactWidth: 360,
  /** A shorter window gives less room to decoration. */
  compactHeight: 700,
  contentMaxWidth: 640,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const FLOATING_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.24)';

/** Caps the font scale of text that is already large or that sits in a fixed-size shape. */
export const COMPACT_FONT_SCALE = 1.3;

/** Caps the font scale of buttons, chips and headings, which would otherwise crowd out the content. */
export const PROMINENT_FONT_SCALE = 1.6;

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  displaySmall: { fontSize: 34, lineHeight: 42, letterSpacing: 0, fontWeight: '500' },
  headlineMedium: { fontSize: 28, lineHeight: 34, letterSpacing: 0, fontWeight: '500' },
  headlineSmall: { fontSize: 24, lineHeight: 30, letterSpacing: 0, fontWeight: '500' },
  titleLarge: { fontSize: 20, lineHeight: 26, letterSpacing: 0, fontWeight: '500' },
  titleMedium: { fontSize: 16, lineHeight: 22, letterSpacing: 0, fontWeight: '500' },
  titleSmall: { fontSize: 15, lineHeight: 20, letterSpacing: 0, fontWeight: '500' },
  bodyLarge: { fontSize: 16, lineHeight: 22, letterSpacing: 0, fontWeight: '400' },
  bodyMedium: { fontSize: 14, lineHeight: 20, letterSpacing: 0, fontWeight: '400' },
  bodySmall: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontWeight: '400' },
  labelLarge: { fontSize: 14, lineHeight: 20, letterSpacing: 0, fontWeight: '500' },
  labelMedium: { fontSize: 12, lineHeight: 16, letterSpacing: 0, fontWeight: '500' },
  labelSmall: { fontSize: 11, lineHeight: 14, letterSpacing: 0, fontWeight: '500' },
} as const;

export type TextVariant = keyof typeof typeScale;
