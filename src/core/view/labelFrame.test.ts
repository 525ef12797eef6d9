import {
  SIDEWAYS,
  UPRIGHT,
  layoutOf,
  poseOf,
  projectByMatrix,
  scatterSightings,
  seeded,
  sightingAt,
} from '@test/view';

import { frameLabels, labelNear } from './labelFrame';
import { insetPx } from './projection';

function inputFor(labels, fields = {}) {
  const geometries = labels.map(({ geometry }) => geometry);
  return { labels: geometries, lens: UPRIGHT, keepOut: [], topPx: 0, maxLabels: 40, ...fields };
}

/** Each drawn pill as a row of discs along its axis. */
function pillsOf({ labels }, frame) {
  return labels
    .filter(({ id }) => frame[id])
    .map(({ id, lengthPx, thicknessPx }) => {
      const { centre, bodyRad } = frame[id];
      const discs = Array.from({ length: 41 }, (_, i) => {
        const alongPx = ((i - 20) / 40) * (lengthPx - thicknessPx);
        return [centre.xPx + alongPx * Math.cos(bodyRad), centre.yPx + alongPx * Math.sin(bodyRad)];
      });
      return { id, discs, radiusPx: thicknessPx / 2 };
    });
}

function pillsOverlap(a, b) {
  const reachPx = a.radiusPx + b.radiusPx;
  return a.discs.some((p) =>
    b.discs.some((q) => (p[0] - q[0]) ** 2 + (p[1] - q[1]) ** 2 < reachPx ** 2),
  );
}

function coversRect({ discs, radiusPx }, { x, y, width, height }) {
  return discs.some(
    ([px, py]) =>
      Math.hypot(Math.max(x - px, 0, px - x - width), Math.max(y - py, 0, py - y - height)) <
      radiusPx,
  );
}

test.each([
  ['ground', 0, 0, 40],
  ['ground', 0, 0, 5],
  ['ground', 0, 90, 5],
  ['air', -25, 0, 40],
  ['air', -25, 0, 10],
  ['air', -25, 50, 5],
  ['air', -60, 0, 10],
  ['air', -75, 0, 5],
])(
  'no label blinks, or comes or goes mid-view, in a shake and a pan: %s, pitch %d°, roll %d°, cap %d',
  (height, pitchDeg, rollDeg, maxLabels) => {
    const { labels } = layoutOf(scatterSightings(200, height), { maxLabels, canRoll: rollDeg > 0 });
    const input = inputFor(labels, { maxLabels });
    const random = seeded(3);
    const shake = () => 0.6 * random() - 0.3;
    const flickers = [];
    let previous = frameLabels(input, poseOf(0, pitchDeg, rollDeg), {});
    let changes = 0;
    for (let n = 0; n < 300 + 1800; n++) {
      const headingDeg = 0.2 * Math.max(0, n - 300) + shake();
      const frame = frameLabels(
        input,
        poseOf(headingDeg, pitchDeg + shake(), rollDeg + shake()),
        previous,
      );
      for (const { id, isLevel, lengthPx } of input.labels) {
        if (!frame[id] === !previous[id]) continue;
        changes++;
        const { anchor, foot, centre } = frame[id] ?? previous[id];
        const isAtEdge =
          insetPx(anchor, UPRIGHT) < 20 ||
          centre.yPx < 35 ||
          (isLevel && insetPx(foot, UPRIGHT) < lengthPx / 2 + 12);
        if (!isAtEdge || (n > 20 && n < 300)) flickers.push(`${id} in frame ${n}`);
      }
      previous = frame;
    }
    // Near the nadir a pan turns the view about its middle, so few labels cross an edge.
    expect(changes).toBeGreaterThan(pitchDeg < -70 ? 5 : 30);
    expect(flickers).toEqual([]);
  },
);

test('a level label stays whole and on its stem as its anchor nears either side', () => {
  const input = inputFor(layoutOf([sightingAt('town', 0, -30)]).labels);
  for (const headingDeg of [-16, -12, 12, 16]) {
    const frame = frameLabels(input, poseOf(headingDeg, -30), {});
    const [{ discs, radiusPx }] = pillsOf(input, frame);
    const { foot, centre } = frame.town;
    expect(Math.abs(centre.xPx - foot.xPx)).toBeGreaterThan(5);
    for (const [xPx, yPx] of discs)
      expect(insetPx({ xPx, yPx }, UPRIGHT)).toBeGreaterThan(radiusPx);
    expect(Math.min(...discs.map(([x, y]) => Math.hypot(x - foot.xPx, y - foot.yPx)))).toBeLessThan(
      2,
    );
  }
});

describe.each([
  ['upright', UPRIGHT],
  ['sideways', SIDEWAYS],
])('on a phone held %s', (_, lens) => {
  const keepOut = [
    { x: 0, y: 0, width: lens.widthPx, height: 60 },
    { x: lens.widthPx - 56, y: lens.heightPx / 2, width: 44, height: 44 },
    { x: 120, y: lens.heightPx - 90, width: 150, height: 48 },
  ];

  test.each([
    ['ground', 1],
    ['ground', 2],
    ['air', 1],
    ['air', 2],
  ])(
    'pills are anchored, and clear of each other and the controls: %s, text × %d',
    (height, scale) => {
      const sightings = scatterSightings(1500, height);
      const layout = layoutOf(sightings, { lens, scale, maxLabels: 80 });
      const random = seeded(5);
      const faults = [];
      let drawn = 0;
      for (let n = 0; n < 150; n++) {
        const pinned = sightings[1000 + n];
        const pitchDeg = height === 'air' ? 10 - 100 * random() : 70 * random() - 35;
        const pose = poseOf(pinned.bearingDeg + 20 * random(), pitchDeg, 360 * random() - 180);
        const labels = n % 2 ? layout.withPinned(pinned) : layout.labels;
        const input = inputFor(labels, { lens, keepOut, maxLabels: 80 });
        // As if all were showing already, which lets them come closest to the controls.
        const showing = Object.fromEntries(input.labels.map(({ id }) => [id, {}]));
        const frame = frameLabels(input, pose, showing);
        const pills = pillsOf(input, frame);
        drawn += pills.length;
        pills.forEach((pill, i) => {
          const { bearingDeg, elevationAngleDeg } = sightings[Number(pill.id.slice(1))];
          const truth = projectByMatrix(bearingDeg, elevationAngleDeg, pose, lens);
          const { xPx, yPx } = frame[pill.id].anchor;
          if (Math.hypot(xPx - truth.xPx, yPx - truth.yPx) > 0.01) faults.push(`${pill.id} adrift`);
          if (keepOut.some((rect) => coversRect(pill, rect)))
            faults.push(`${pill.id} on a control`);
          const other = pills.slice(0, i).find((earlier) => pillsOverlap(pill, earlier));
          if (other) faults.push(`${pill.id} on ${other.id}`);
        });
      }
      expect(drawn).toBeGreaterThan(200 / scale);
      expect(faults).toEqual([]);
    },
  );
});

test('a frame holds at most maxLabels, and keeps the best', () => {
  const { labels } = layoutOf(scatterSightings(1500, 'air'));
  const shown = (maxLabels) =>
    Object.keys(frameLabels(inputFor(labels, { maxLabels }), poseOf(0, -30, 45), {}));
  expect(shown(80).length).toBeGreaterThan(10);
  expect(shown(10).length).toBeGreaterThan(7);
  expect(shown(10).length).toBeLessThanOrEqual(10);
  expect(shown(80).slice(0, 10)).toEqual(expect.arrayContaining(shown(10)));
});

test('a label past the nadir is turned over, and a shake does not turn it back', () => {
  const input = inputFor(layoutOf([sightingAt('below', 0, -85)]).labels);
  let frame = {};
  const flips = [0, 95, 110, 95, 85].map((headingDeg) => {
    frame = frameLabels(input, poseOf(headingDeg, -89), frame);
    return frame.below.isFlipped;
  });
  expect(flips).toEqual([false, false, true, true, false]);
});

test('a tap picks the nearest drawn label, by its body or its anchor', () => {
  const sightings = [sightingAt('a', 355), sightingAt('b', 0), sightingAt('behind', 180)];
  const input = inputFor(layoutOf(sightings).labels);
  const frame = frameLabels(input, poseOf(0), {});
  const pick = (xPx, yPx) => labelNear({ xPx, yPx }, 22, input.labels, frame);
  const pills = pillsOf(input, frame);
  expect(pills).toHaveLength(2);
  for (const { id, discs } of pills) {
    for (const [xPx, yPx] of discs) expect(pick(xPx + 15, yPx)).toBe(id);
  }
  expect(pick(195, 422 + 20)).toBe('b');
  expect(pick(195, 422 + 24)).toBeNull();
});
