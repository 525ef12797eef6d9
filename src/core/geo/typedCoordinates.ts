import { plainSpelling, type Reading } from './typedText';

export type Axis = 'lat' | 'lon';
export type CoordinateFault = 'empty' | 'unreadable' | 'range' | 'otherAxis' | 'sixty' | 'twoSigns';

export const LIMIT_DEG = { lat: 90, lon: 180 } as const;
const LETTERS = { lat: 'NS', lon: 'EW' } as const;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|\.\d+)`;
const SECONDS = `(?: ?[':] ?| )${NUMBER}(?: ?")?`;
const MINUTES = `(?: ?[°:] ?| )${NUMBER}(?:${SECONDS}| ?')?`;
const ANGLE = new RegExp(`^([NSEW]?) ?([+-]?) ?${NUMBER}(?:${MINUTES}| ?°)? ?([NSEW]?)$`);

interface Angle {
  letter: string;
  hasMinus: boolean;
  /** Degrees, then minutes and seconds where given. */
  parts: number[];
}

function tidy(text: string): string {
  return plainSpelling(text)
    .replace(/\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG|GEO)\b ?[:=]?|[()[\]]/g, '')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/(^|[^\d.,])(\d+)-(\d+)-(?=\d)/g, '$1$2 $3 ');
}

function trimSeparators(text: string): string {
  return text.replace(/^[ ,;/]+|[ ,;/]+$/g, '');
}

function angleIn(text: string): Angle | null {
  const match = ANGLE.exec(trimSeparators(text));
  if (!match) return null;
  const [, before = '', sign, degrees, minutes, seconds, after = ''] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if ((before && after) || hasEarlyFraction) return null;
  return {
    letter: before || after,
    hasMinus: sign === '-',
    parts: parts.map((part) => Number(part.replace(',', '.'))),
  };
}

/** Degrees from `−104.9903`, `-104,9903`, `W104 59.418`, `104°59′25.1″W` and the like. */
export function readCoordinate(text: string, axis: Axis): Reading<number, CoordinateFault> {
  const tidied = tidy(text);
  if (tidied === '') return { fault: 'empty' };
  // ",5" is half a degree, not a separator and a 5.
  const angle = angleIn(tidied.replace(/^,(?=\d+$)/, '.'));
  if (!angle) return { fault: 'unreadable' };

  const { letter, hasMinus, parts } = angle;
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  if (!LETTERS[axis].includes(letter)) return { fault: 'otherAxis' };
  if (hasMinus && (letter === 'N' || letter === 'E')) return { fault: 'twoSigns' };
  if (minutes >= 60 || seconds >= 60) return { fault: 'sixty' };
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > LIMIT_DEG[axis]) return { fault: 'range' };
  return { value: hasMinus || letter === 'S' || letter === 'W' ? 0 - size : size };
}

/**
 * The two halves of a pasted pair, latitude first unless letters say otherwise.
 * Null for one coordinate, and for text that can be cut in more than one way.
 */
export function splitPair(text: string): Record<Axis, string> | null {
  const tidied = tidy(text);
  if (angleIn(tidied)) return null;

  const pairs = new Map<string, Record<Axis, string>>();
  for (let cut = 1; cut < tidied.length; cut++) {
    if (/^[\d.]{2}$/.test(tidied.slice(cut - 1, cut + 1))) continue;
    const first = trimSeparators(tidied.slice(0, cut));
    const second = trimSeparators(tidied.slice(cut));
    const [firstAngle, secondAngle] = [angleIn(first), angleIn(second)];
    if (!firstAngle || !secondAngle) continue;
    const isSwapped = /[EW]/.test(firstAngle.letter) && !/[EW]/.test(secondAngle.letter);
    pairs.set(first, isSwapped ? { lat: second, lon: first } : { lat: first, lon: second });
  }
  const [only, rival] = pairs.values();
  return only && !rival ? only : null;
}
