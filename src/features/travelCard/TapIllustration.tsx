import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { Pulse } from '../../components/ui';
import { useColors } from '../../theme';

const SIZE = { width: 200, height: 168 };

/** A card held to the back of a phone, inside the rings of the NFC field. */
export function TapIllustration(): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={SIZE}>
      <Pulse style={StyleSheet.absoluteFill}>
        <Svg {...SIZE}>
          <Circle cx={100} cy={84} r={84} fill={colors.headerRaised} opacity={0.5} />
          <Circle cx={100} cy={84} r={64} fill={colors.headerRaised} />
        </Svg>
      </Pulse>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        <G stroke={colors.onHeaderSecondary} strokeWidth={2.5} fill={colors.header}>
          <Rect x={64} y={16} width={72} height={136} rx={14} />
          <Circle cx={79} cy={31} r={5} />
        </G>
        <G transform="rotate(-10 122 72)">
          <Rect x={76} y={44} width={92} height={58} rx={8} fill={colors.mascot} />
          <Path
            d="M88 90h26M88 81h14M140 61q4 6 0 12M147 57q7 10 0 20M154 53q10 14 0 28"
            stroke={colors.header}
            strokeWidth={3}
            strokeLinecap="round"
            fill="none"
          />
        </G>
      </Svg>
    </View>
  );
}
