import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FakeAdSlot(): ReactElement {
  return <View testID="ad-slot" />;
}
