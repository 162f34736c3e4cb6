import { LINES } from '../../domain/rail/lines.ts';
import type { Lang, RailLine } from '../../schemas/common.ts';
import type { TrainHeading } from '../../schemas/station.ts';
import type { Localized } from '../answer.ts';
import { formatList, getLocalName } from '../phrases.ts';

/** "to Jurong East", "clockwise via Promenade" or "往裕廊东". */
export function formatHeading({ kind, terminus, via }: TrainHeading, lang: Lang): string {
  const terminusName = getLocalName(terminus, lang);
  const directions: Localized<Record<TrainHeading['kind'], string>> = {
    en: {
      towards: `to ${terminusName}`,
      loop: 'on the loop',
      clockwise: 'clockwise',
      anticlockwise: 'anticlockwise',
    },
    zh: {
      towards: `往${terminusName}`,
      loop: '绕行',
      clockwise: '顺时针',
      anticlockwise: '逆时针',
    },
  };
  const direction = directions[lang][kind];
  if (!via) return direction;
  return lang === 'zh' ? `经${via.nameZh}${direction}` : `${direction} via ${via.name}`;
}

export function formatLineNames(items: readonly { line: RailLine }[], lang: Lang): string {
  return formatList(
    items.map(({ line }) => getLocalName(LINES[line], lang)),
    lang,
  );
}

/** Chinese joins clauses with commas, since 和 joins only nouns. */
export function joinClauses(clauses: string[], lang: Lang): string {
  return lang === 'zh' ? clauses.join('，') : formatList(clauses, lang);
}
