import { pinyin } from 'pinyin-pro';

const WORD_SEGMENTER = new Intl.Segmenter('zh', { granularity: 'word' });

/** Returns toneless pinyin, without the zh/z and -ng/-n contrasts that local speech often drops. */
export function getSyllable(character: string): string {
  return pinyin(character, { toneType: 'none' }).replace(/(?<=^[zcs])h|(?<=[ei]n)g$/g, '');
}

export function isChineseWord(text: string): boolean {
  return WORD_SEGMENTER.segment(text).containing(0)?.segment === text;
}
