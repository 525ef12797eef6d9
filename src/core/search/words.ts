/** Names and queries are both spelled out, so that either may use the short form. */
const SHORT_FORMS = new Map(
  Object.entries({
    mt: 'mount',
    mtn: 'mountain',
    mtns: 'mountains',
    pk: 'peak',
    lk: 'lake',
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    pt: 'point',
    spgs: 'springs',
    hts: 'heights',
    intl: 'international',
    natl: 'national',
  }),
);

/** A name is whole with or without one of these in front. */
export const LEADERS: readonly string[] = ['mount', 'lake'];

/** Over a quarter of all words in names. Filing minor places under them would only add bulk. */
const COMMON_WORDS: readonly string[] = [
  ...LEADERS,
  ...['mountain', 'peak', 'hill', 'hills', 'knob', 'butte', 'heights'],
  ...['lakes', 'pond', 'reservoir', 'tank', 'creek', 'dam', 'park', 'estates', 'number', 'airport'],
];
const FILED_IN_FULL_FROM_PROMINENCE = 90;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe', ß: 'ss' };

/** Lower-case ASCII words, without accents, apostrophes, ʻokina or invisible characters. */
export function typedWords(text: string): string[] {
  const plain = text
    // Decomposing would turn an acute accent, typed for an apostrophe, into a space.
    .replace(/\u00b4/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`\u2018\u2019\u02b9-\u02bf\u2032\u00ad\u200b-\u200d]/g, '')
    .replace(/[łøđæœß]/g, (letter) => PLAIN_LETTERS[letter]!)
    // "D.C." and "U.S." are one word each.
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/\bmc\s+/g, 'mc')
    .replace(/&/g, ' and ');
  return plain.match(/[a-z0-9]+/g) ?? [];
}

export function spelledOut(word: string): string {
  return SHORT_FORMS.get(word) ?? word;
}

export function nameWords(name: string): string[] {
  return typedWords(name).map(spelledOut);
}

export function isCommon(word: string): boolean {
  return COMMON_WORDS.includes(word);
}

export function beginsCommonWord(typed: string): boolean {
  return COMMON_WORDS.some((word) => word.startsWith(typed));
}

/** The words under which the index lists a name. */
export function filedWords(words: readonly string[], prominence: number): readonly string[] {
  if (prominence >= FILED_IN_FULL_FROM_PROMINENCE || words.every(isCommon)) return words;
  return words.filter((word, at) => at === 0 || !isCommon(word));
}

/**
 * What the index sorts by: a word, then the length of its name. Leaders don't count, so a query
 * and every name that it matches whole have the same term.
 */
export function termOf(word: string, words: readonly string[]): string {
  return `${word} ${words.filter((other) => !LEADERS.includes(other)).length}`;
}
