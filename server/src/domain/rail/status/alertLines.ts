import type { RailLine } from '../../../schemas/common.ts';
import { LINE_IDS } from '../lines.ts';

/** The operators' codes and names for each line. SPLRT and NSEWL each cover two. */
const LINE_PATTERNS: Record<RailLine, RegExp> = {
  NSL: /\b(NSL|NSEWL|North.South (and East.West )?Lines?)\b/i,
  EWL: /\b(EWL|NSEWL|CGL|East.West Lines?)\b/i,
  NEL: /\b(NEL|North.East Line)\b/i,
  CCL: /\b(CCL|CEL|Circle Line)\b/i,
  DTL: /\b(DTL|Downtown Line)\b/i,
  TEL: /\b(TEL|Thomson.East Coast Line)\b/i,
  BPLRT: /\b(BP|BPL|BPLRT|Bukit Panjang (LRT|Light Rail))\b/i,
  SKLRT: /\b(SK|STL|SEL|SWL|S[KP]?LRT|Seng ?kang(.Punggol| East| West)? LRT)\b/i,
  PGLRT: /\b(PG|PTL|PEL|PWL|(PG?|SP)LRT|(Sengkang.)?Punggol( East| West)? LRT)\b/i,
};

export function listNamedLines(text: string): RailLine[] {
  return LINE_IDS.filter((line) => LINE_PATTERNS[line].test(text));
}

/** Lists the lines whose name is the first thing in `text`. */
export function listLeadingLines(text: string): RailLine[] {
  return LINE_IDS.filter((line) => text.search(LINE_PATTERNS[line]) === 0);
}
