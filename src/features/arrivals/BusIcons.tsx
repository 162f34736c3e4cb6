import type { ReactElement } from 'react';
import { Circle, Path, Svg, type SvgProps } from 'react-native-svg';

import type { BusDeck } from '../../lib/apiSchema.generated';
import { useColors, useFontScale } from '../../theme';

// Ionicons has no deck, wheelchair or live-signal glyph. Each path is a body with window cutouts.
const DECK_SHAPES: Record<BusDeck, { width: number; path: string; wheelXs: number[] }> = {
  SD: {
    width: 16,
    path: 'M2 4h11a3 3 0 0 1 3 3v4H0V6a2 2 0 0 1 2-2zM2 5.5v2.5h3V5.5zM6.5 5.5v2.5h3V5.5zM11 5.5v2.5h3V5.5z',
    wheelXs: [4, 12],
  },
  DD: {
    width: 16,
    path: 'M2 0h11a3 3 0 0 1 3 3v8H0V2a2 2 0 0 1 2-2zM2 2v2h12V2zM2 5.5v2.5h3V5.5zM6.5 5.5v2.5h3V5.5zM11 5.5v2.5h3V5.5z',
    wheelXs: [4, 12],
  },
  BD: {
    width: 20,
    path: 'M2 4h6v7H0V6a2 2 0 0 1 2-2zM9 4h8a3 3 0 0 1 3 3v4H9zM2 5.5v2.5h4.5V5.5zM10.5 5.5v2.5h3V5.5zM15 5.5v2.5h3V5.5z',
    wheelXs: [4, 12, 17],
  },
};

const STROKE = {
  fill: 'none',
  strokeWidth: 1.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** A symbol that grows with the text beside it. */
function ScaledSvg({
  width,
  height,
  ...svgProps
}: SvgProps & { width: number; height: number }): ReactElement {
  const fontScale = useFontScale();

  return (
    <Svg
      width={width * fontScale}
      height={height * fontScale}
      viewBox={`0 0 ${width} ${height}`}
      {...svgProps}
    />
  );
}

export function DeckIcon({ deck }: { deck: BusDeck }): ReactElement {
  const colors = useColors();
  const { width, path, wheelXs } = DECK_SHAPES[deck];

  return (
    <ScaledSvg width={width} height={14} fill={colors.textSecondary}>
      <Path d={path} fillRule="evenodd" />
      {wheelXs.map((x) => (
        <Circle key={x} cx={x} cy={11.25} r={1.75} />
      ))}
    </ScaledSvg>
  );
}

export function WheelchairIcon(): ReactElement {
  const colors = useColors();

  return (
    <ScaledSvg width={13} height={14}>
      <Circle cx={5} cy={1.75} r={1.5} fill={colors.textSecondary} />
      <Path
        d="M5 4.5V8h4.5l1.5 4h1M5 5.5h3.5M2.7 6.5a3.6 3.6 0 1 0 5.1 4.3"
        stroke={colors.textSecondary}
        {...STROKE}
      />
    </ScaledSvg>
  );
}

export function LiveIcon(): ReactElement {
  const colors = useColors();

  return (
    <Svg width={10} height={10}>
      <Path d="M1 1a8 8 0 0 1 8 8M1 5a4 4 0 0 1 4 4" stroke={colors.accent} {...STROKE} />
    </Svg>
  );
}
