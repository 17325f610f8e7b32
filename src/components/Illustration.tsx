import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '../theme/colors';
import { size } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

const COMPACT_SCALE = 0.6;

const BACKDROP_PATH =
  'M22 84C14 44 52 10 100 10c46 0 84 24 82 68-2 42-40 62-84 62-38 0-69-20-76-56Z';

/** A cupping bowl whose rim is centred on the origin of `transform`. */
function drawBowl(transform: string, fill: string, colors: Colors) {
  return (
    <G transform={transform}>
      <Path d="M-28 0c0 18 6 30 16 35h24c10-5 16-17 16-35" fill={fill} />
      <Ellipse rx={28} ry={8} fill={colors.surfaceContainerLowest} />
      <Ellipse cy={1} rx={19} ry={3} fill={colors.primary} />
    </G>
  );
}

function drawBean(transform: string, fill: string) {
  return (
    <G transform={transform}>
      <Ellipse rx={10} ry={14} fill={fill} />
      <Path d="M0-14c-6 9 6 18 0 28" />
    </G>
  );
}

function drawPerson(transform: string, fill: string) {
  return (
    <G transform={transform} fill={fill}>
      <Circle r={13} />
      <Path d="M-24 48c0-18 9-28 24-28s24 10 24 28Z" />
    </G>
  );
}

const DRAWINGS = {
  cups: colors => (
    <>
      {drawBowl('translate(54 72) scale(.8)', colors.secondaryContainer, colors)}
      {drawBowl('translate(146 72) scale(.8)', colors.tertiaryContainer, colors)}
      {drawBowl('translate(100 84)', colors.primaryContainer, colors)}
      <Path d="M88 62c-7-9 7-13 0-22M100 60c-8-11 8-18 0-30M112 62c-7-9 7-13 0-22" />
    </>
  ),
  beans: colors => (
    <>
      <Path d="M66 42h56l8 70c0 5-3 8-8 8H66c-5 0-8-3-8-8Z" fill={colors.primaryContainer} />
      <Rect x={63} y={29} width={62} height={13} rx={4} fill={colors.secondaryContainer} />
      <Rect x={75} y={60} width={38} height={44} rx={8} fill={colors.surfaceContainerLowest} />
      {drawBean('translate(94 82) rotate(25) scale(.9)', colors.tertiaryContainer)}
      {drawBean('translate(150 108) rotate(55)', colors.secondaryContainer)}
      {drawBean('translate(41 108) rotate(-35) scale(.8)', colors.secondaryContainer)}
    </>
  ),
  team: colors => (
    <>
      {drawPerson('translate(58 64) scale(.85)', colors.secondaryContainer)}
      {drawPerson('translate(142 64) scale(.85)', colors.tertiaryContainer)}
      {drawPerson('translate(100 52) scale(1.1)', colors.primaryContainer)}
      <Path d="M30 105h140" />
      {drawBowl('translate(100 98) scale(.65)', colors.surfaceContainerLowest, colors)}
    </>
  ),
  search: colors => (
    <>
      <Rect
        x={118}
        y={87}
        width={42}
        height={14}
        rx={7}
        transform="rotate(45 118 94)"
        fill={colors.primaryContainer}
      />
      <Circle cx={92} cy={68} r={36} fill={colors.secondaryContainer} />
      <Circle cx={92} cy={68} r={27} fill={colors.surfaceContainerLowest} />
      {drawBean('translate(92 68) rotate(30)', colors.primaryContainer)}
    </>
  ),
  offline: colors => (
    <>
      <Path
        d="M66 104a21 21 0 0 1-2-42 33 33 0 0 1 63-7 25 25 0 0 1 7 49Z"
        fill={colors.surfaceContainerLowest}
      />
      <Circle cx={132} cy={102} r={19} fill={colors.secondaryContainer} />
      <Path d="m125 95 14 14m0-14-14 14M78 74q5 5 10 0M102 74q5 5 10 0" />
    </>
  ),
  error: colors => (
    <>
      <Path
        d="M96 112c8-9 26-5 38-7s30 1 28 8-18 8-32 8-40 1-34-9Z"
        fill={colors.primaryContainer}
      />
      {drawBowl('translate(92 84) rotate(68) scale(1.15)', colors.secondaryContainer, colors)}
      <Circle cx={136} cy={52} r={18} fill={colors.errorContainer} />
      <Path d="M136 43v11m0 7v.5" />
    </>
  ),
  locked: colors => (
    <>
      <Path d="M80 66V52a20 20 0 0 1 40 0v14" />
      <Rect x={64} y={66} width={72} height={54} rx={14} fill={colors.secondaryContainer} />
      {drawBean('translate(100 93) rotate(20)', colors.primaryContainer)}
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactElement>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useAppTheme();
  const scale = useWindowDimensions().height < size.compactHeight ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={150 * scale} viewBox="0 0 200 150">
        <Path d={BACKDROP_PATH} fill={colors.surfaceContainer} />
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
