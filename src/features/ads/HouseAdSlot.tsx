import type { ReactElement } from 'react';

export function HouseAdSlot(): ReactElement | null {
  return null;
}
