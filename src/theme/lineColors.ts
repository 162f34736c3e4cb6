import type { RailLine } from '../lib/apiSchema.generated';

const LIGHT_TEXT = '#FFFFFF';
const DARK_TEXT = '#000000';
const LRT_COLORS = { background: '#68786B', foreground: LIGHT_TEXT };

/**
 * The colors of station signs. EWL (#009645) and LRT (#748477) are 10% darker than the official
 * values, so that their white text reaches a 4.5:1 contrast ratio.
 */
export const lineColors: Record<RailLine, { background: string; foreground: string }> = {
  NSL: { background: '#D42E12', foreground: LIGHT_TEXT },
  EWL: { background: '#00873E', foreground: LIGHT_TEXT },
  NEL: { background: '#9900AA', foreground: LIGHT_TEXT },
  CCL: { background: '#FA9E0D', foreground: DARK_TEXT },
  DTL: { background: '#005EC4', foreground: LIGHT_TEXT },
  TEL: { background: '#9D5B25', foreground: LIGHT_TEXT },
  BPLRT: LRT_COLORS,
  SKLRT: LRT_COLORS,
  PGLRT: LRT_COLORS,
};
