import type { Job } from '@core/work/job';

/**
 * A square of heights as one byte a post: its difference from the plane through the posts to its
 * west, south and south-west, plus BIAS. A byte of 0 takes the difference from `escapes`.
 */
interface CodedPosts {
  residuals: Uint8Array;
  escapes: Int16Array;
}

const BIAS = 128;
const POSTS_PER_PAUSE = 16_000;

export function encodePosts(postsM: Int16Array): CodedPosts {
  const side = Math.sqrt(postsM.length);
  const residuals = new Uint8Array(postsM.length);
  const escapes: number[] = [];
  for (let row = 0, at = 0; row < side; row++) {
    let lastRiseM = 0;
    for (let column = 0; column < side; column++, at++) {
      const riseM = postsM[at]! - (row > 0 ? postsM[at - side]! : 0);
      const residualM = riseM - lastRiseM;
      if (Math.abs(residualM) < BIAS) residuals[at] = residualM + BIAS;
      else escapes.push(residualM);
      lastRiseM = riseM;
    }
  }
  return { residuals, escapes: Int16Array.from(escapes) };
}

export function* decodePosts(coded: CodedPosts): Job<Int16Array> {
  const side = Math.sqrt(coded.residuals.length);
  // A row of zeros lies south of the first, so that the loop needs no special case.
  const padded = new Int16Array(side + side * side);
  const rowsPerPause = Math.ceil(POSTS_PER_PAUSE / side);
  for (let row = 0, escape = 0; row < side; row += rowsPerPause) {
    escape = decodeRows(coded, padded, row, Math.min(side, row + rowsPerPause), escape);
    yield;
  }
  return padded.subarray(side);
}

function decodeRows(
  { residuals, escapes }: CodedPosts,
  padded: Int16Array,
  fromRow: number,
  toRow: number,
  firstEscape: number,
): number {
  const side = Math.sqrt(residuals.length);
  let escape = firstEscape;
  for (let row = fromRow; row < toRow; row++) {
    let riseM = 0;
    for (let at = row * side, end = at + side; at < end; at++) {
      const residual = residuals[at]!;
      riseM += residual === 0 ? escapes[escape++]! : residual - BIAS;
      padded[at + side] = padded[at]! + riseM;
    }
  }
  return escape;
}
