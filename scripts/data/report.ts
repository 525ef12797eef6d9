import { LANDMARK_KINDS, type Landmark, type LandmarkKind } from '@core/models/landmark';

export function countByKind(landmarks: readonly Landmark[]): Record<LandmarkKind, number> {
  const counts = { peak: 0, lake: 0, city: 0, airport: 0, park: 0, structure: 0 };
  for (const { kind } of landmarks) counts[kind]++;
  return counts;
}

/** A line for each state and one for all, with a column for each kind. */
export function countsTable(landmarks: readonly Landmark[]): string[] {
  const line = (label: string, cells: readonly (string | number)[]): string =>
    label.padEnd(5) + cells.map((cell) => cell.toLocaleString('en-US').padStart(10)).join('');
  const countsLine = (label: string, counted: readonly Landmark[]): string => {
    const counts = countByKind(counted);
    return line(label, [...LANDMARK_KINDS.map((kind) => counts[kind]), counted.length]);
  };
  const byState = new Map<string, Landmark[]>();
  for (const landmark of landmarks) {
    if (!byState.get(landmark.state)?.push(landmark)) byState.set(landmark.state, [landmark]);
  }
  return [
    line('State', [...LANDMARK_KINDS, 'all']),
    ...[...byState.keys()].sort().map((state) => countsLine(state, byState.get(state)!)),
    countsLine('All', landmarks),
  ];
}
