/** Two axes of this many gaps each way make 145,800 triangles, before the corners are cut. */
const GAPS_EACH_SIDE = 135;
/** Gaps widen with distance, so that each covers a similar angle on screen. */
const GROWTH = 1.7;
/** Elevation grids have their samples on multiples of 30″. */
const SAMPLE_STEP_DEG = 1 / 120;

/**
 * Rising latitudes or longitudes, dense at the centre and sparse at the reach. They lie on the
 * elevation samples where they can, so ridges keep their height and hold still between meshes.
 */
export function gridLinesDeg(centreDeg: number, reachDeg: number): number[] {
  const offsetDeg = (gaps: number): number => reachDeg * (gaps / GAPS_EACH_SIDE) ** GROWTH;
  const lines: number[] = [];
  for (let i = -GAPS_EACH_SIDE; i <= GAPS_EACH_SIDE; i++) {
    const gaps = Math.abs(i);
    const gapDeg = offsetDeg(gaps + 1) - offsetDeg(gaps);
    const halvings = Math.max(0, Math.ceil(Math.log2(SAMPLE_STEP_DEG / gapDeg)));
    const snapDeg = SAMPLE_STEP_DEG / 2 ** halvings;
    const line = Math.round((centreDeg + Math.sign(i) * offsetDeg(gaps)) / snapDeg) * snapDeg;
    if (line > (lines[lines.length - 1] ?? -Infinity)) lines.push(line);
  }
  return lines;
}

/** The gap that holds a value, by the index of its lower line; −1 outside the lines. */
export function gapAt(lines: readonly number[], value: number): number {
  let low = 0;
  let high = lines.length - 1;
  if (!(value >= lines[low]! && value <= lines[high]!)) return -1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (lines[middle]! <= value) low = middle;
    else high = middle;
  }
  return low;
}

/** The index of the line nearest to a value; −1 outside the lines. */
export function nearestLine(lines: readonly number[], value: number): number {
  const gap = gapAt(lines, value);
  return gap >= 0 && lines[gap + 1]! - value < value - lines[gap]! ? gap + 1 : gap;
}

/** Every gap, from both ends towards the one that holds the centre. */
export function gapsFarToNear(lines: readonly number[], centreDeg: number): number[] {
  const nearest = gapAt(lines, centreDeg);
  const gaps: number[] = [];
  for (let gap = 0; gap < nearest; gap++) gaps.push(gap);
  for (let gap = lines.length - 2; gap >= nearest; gap--) gaps.push(gap);
  return gaps;
}
