export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

/** In code points, so that an emoji counts once and is never cut in half. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Trimmed, on one line, and in one Unicode spelling, so that names that look alike are equal. */
function tidyName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

export function nameFault(text: string): 'empty' | 'tooLong' | null {
  const length = lengthOf(tidyName(text));
  return length === 0 ? 'empty' : length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

function fitted(stem: string, suffix: string): string {
  const kept = Array.from(stem).slice(0, MAX_NAME_LENGTH - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

/** `wanted` if it is free, else with " (2)", " (3)" and so on, always within the length limit. */
export function freeName(wanted: string, taken: ReadonlySet<string>): string {
  let name = fitted(tidyName(wanted), '');
  // A second "Camp (2)" becomes "Camp (3)", but a year in brackets belongs to the name.
  const stem = name.replace(/ \(\d{1,3}\)$/, '');
  for (let copy = 2; taken.has(name); copy++) name = fitted(stem, ` (${copy})`);
  return name;
}
