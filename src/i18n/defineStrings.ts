interface StringTree {
  [key: string]: string | StringTree;
}

/** The keys of `Tree` without singular forms: Chinese has only the `_other` plural category. */
type ChineseStrings<Tree> = {
  [Key in keyof Tree as Exclude<Key, `${string}_one`>]: Tree[Key] extends string
    ? string
    : ChineseStrings<Tree[Key]>;
};

interface Strings<Tree> {
  en: Tree;
  zh: NoInfer<ChineseStrings<Tree>>;
}

/** Declares a namespace. A key that is missing from either language fails compilation. */
export function defineStrings<const Tree extends StringTree>(
  strings: Strings<Tree>,
): Strings<Tree> {
  return strings;
}
