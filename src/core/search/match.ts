import type { Interpretation } from './query';
import { LEADERS, beginsCommonWord, filedWords, isCommon } from './words';

export interface Matcher {
  /** Every match is filed under each of these: as a word if whole, else as the start of one. */
  handles: string[];
  /** Quick, and never false for a match. */
  mayMatch(key: string): boolean;
  matches(key: string, prominence: number): boolean;
}

/** Whether each of `typed`, longest first, begins a different one of `words`. */
function beginDifferentWords(typed: string[], words: string[]): boolean {
  const free = words.slice();
  return typed.every((start) => {
    const at = free.findIndex((word) => word.startsWith(start));
    if (at >= 0) free[at] = '';
    return at >= 0;
  });
}

export function matcherFor({ words: typed, isWhole }: Interpretation): Matcher {
  const longestFirst = [...typed].sort((a, b) => b.length - a.length);
  const longest = longestFirst[0]!;
  const distinctive = typed.filter((word) => !(isWhole ? isCommon : beginsCommonWord)(word));
  const sorted = [...typed].sort().join(' ');
  const spaced = typed.map((word) => ` ${word}`);
  const length = sorted.length;

  function isWholeName(words: string[]): boolean {
    if (words.length === typed.length + 1 && LEADERS.includes(words[0]!)) words.shift();
    return words.length === typed.length && words.sort().join(' ') === sorted;
  }

  return {
    handles: distinctive.length > 0 ? distinctive : [longest],
    mayMatch(key) {
      if (key.length < length) return false;
      // The room that "lake " or "mount " takes.
      if (isWhole && key.length !== length && key.length - length !== key.indexOf(' ') + 1) {
        return false;
      }
      for (let at = 0; at < spaced.length; at++) {
        if (!key.startsWith(typed[at]!) && !key.includes(spaced[at]!)) return false;
      }
      return true;
    },
    matches(key, prominence) {
      const words = key.split(' ');
      if (isWhole) return isWholeName(words);
      const isFiled =
        distinctive.length > 0 ||
        filedWords(words, prominence).some((word) => word.startsWith(longest));
      return isFiled && (typed.length === 1 || beginDifferentWords(longestFirst, words));
    },
  };
}
