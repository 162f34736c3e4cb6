import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildDingSvg, type Expression } from './dingSvg';

interface DingProps {
  size: number;
  expression?: Expression;
}

export function Ding({ size, expression = 'happy' }: DingProps): ReactElement {
  return (
    <View aria-hidden testID={`ding-${expression}`}>
      <SvgXml xml={buildDingSvg(expression)} width={size} height={size} />
    </View>
  );
}
