export function splitPhrases(phrases: string): string[] {
  return phrases.split(',').map((phrase) => phrase.trim());
}

/** Returns every phrase that takes one part from each list: "(fewer, no) (transfers, changes)". */
export function combinePhrases(...lists: [string, string, ...string[]]): string {
  return lists.reduce((starts, ends) =>
    splitPhrases(starts)
      .flatMap((start) => splitPhrases(ends).map((end) => `${start} ${end}`))
      .join(),
  );
}
