/** A value read from what someone typed, or the reason why there is none. */
export type Reading<Value, Fault> = { value: Value } | { fault: Fault };

/** Longer than any position; it bounds the work that a pasted page can cause. */
const MAX_LENGTH = 120;
const UNREADABLE = '?';

/** One spelling for what keyboards, web pages and word processors write in many ways. */
export function plainSpelling(text: string): string {
  return (text.trim().length > MAX_LENGTH ? UNREADABLE : text)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}
