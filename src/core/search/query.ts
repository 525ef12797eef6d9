import { STATE_NAMES } from '@core/models/states';

import { LEADERS, nameWords, spelledOut, typedWords } from './words';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
/** Shorter than this, the start of a state's name could be the start of anything. */
const MIN_STATE_PREFIX = 3;
/** As in "District of Columbia". */
const MAX_STATE_WORDS = 3;

/** One way to understand a query. */
export interface Interpretation {
  words: string[];
  /** Whether the words are the entire name, or the starts of some of its words. */
  isWhole: boolean;
  /** Postal codes, or null for anywhere. */
  states: string[] | null;
}

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({
  code,
  short: code.toLowerCase(),
  long: nameWords(name).join(' ').replace(/^us /, ''),
}));

function statesNamed(words: string[], mayBeUnfinished: boolean): string[] {
  const text = words.join(' ');
  const isPrefix = mayBeUnfinished && text.length >= MIN_STATE_PREFIX;
  return STATES.filter(
    ({ short, long }) => text === short || (isPrefix ? long.startsWith(text) : long === text),
  ).map(({ code }) => code);
}

/** The query less a state at its end or start. */
function stateSplits(typed: string[]): { typed: string[]; states: string[] }[] {
  const splits = [];
  for (let count = Math.min(MAX_STATE_WORDS, typed.length - 1); count > 0; count--) {
    splits.push({ typed: typed.slice(0, -count), states: statesNamed(typed.slice(-count), true) });
    // In front, "mt" is a mountain and not Montana.
    if (spelledOut(typed[0]!) !== typed[0]) continue;
    splits.push({ typed: typed.slice(count), states: statesNamed(typed.slice(0, count), false) });
  }
  return splits.filter(({ states }) => states.length > 0);
}

/** As typed, and with particles closed up: "o hare" is O'Hare, and "la grange" is also LaGrange. */
function spellings(typed: string[]): string[][] {
  const spelled = typed.map(spelledOut);
  const closed = spelled.join(' ').replace(/\b(o|d|l|de|du|la|le) /g, '$1');
  return closed === spelled.join(' ') ? [spelled] : [spelled, closed.split(' ')];
}

function wholes(typed: string[], states: string[] | null): Interpretation[] {
  return spellings(typed).map((words) => ({ words, isWhole: true, states }));
}

function partials(typed: string[], states: string[] | null): Interpretation[] {
  const last = typed[typed.length - 1]!;
  // A closing "st" may be Saint, or Stuart half typed.
  const unfinished =
    spelledOut(last) === last ? [] : [[...typed.slice(0, -1).map(spelledOut), last]];
  return [...spellings(typed), ...unfinished].map((words) => ({ words, isWhole: false, states }));
}

export function isSearchable(query: string): boolean {
  return query.length <= MAX_QUERY_LENGTH && typedWords(query).join('').length >= MIN_QUERY_LENGTH;
}

/** Groups of interpretations. Every result of one group comes before those of the next. */
export function interpret(query: string): Interpretation[][] {
  if (!isSearchable(query)) return [];
  const typed = typedWords(query);
  const splits = stateSplits(typed);
  const isLed = typed.length > 1 && LEADERS.includes(spelledOut(typed[0]!));
  return [
    wholes(typed, null),
    splits.flatMap((split) => wholes(split.typed, split.states)),
    partials(typed, null),
    // "mount denali" for Denali.
    isLed ? wholes(typed.slice(1), null) : [],
    splits.flatMap((split) => partials(split.typed, split.states)),
  ];
}
