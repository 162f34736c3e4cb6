import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { DING_SVG } from './dingSvg';

export function Ding({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={DING_SVG} width={size} height={size} />
    </View>
  );
}
