import { plainSpelling } from './typedText';

/** Degrees from 0 to 360, or one of `points`, which go clockwise from north. Null otherwise. */
export function readHeadingDeg(text: string, points: readonly string[]): number | null {
  const typed = plainSpelling(text);
  if (points.includes(typed)) return (points.indexOf(typed) * 360) / points.length;
  const digits = /^(\d{1,3}(?:[.,]\d+)?) ?(?:°|DEG|DEGREES)?$/.exec(typed)?.[1];
  const headingDeg = Number(digits?.replace(',', '.'));
  return headingDeg <= 360 ? headingDeg % 360 : null;
}
