import { EARTH, gapDeg, headingGapDeg, rotationOfPose, simulatedPhone } from '@test/simulatedPhone';

import { AttitudeTracker } from './tracker';

const BESIDE_METAL = { strengthMicroT: 85, dipDeg: 30 };

function track(settings = {}, isPhoneThere = true) {
  const tracker = new AttitudeTracker();
  tracker.expectField(EARTH, isPhoneThere);
  const phone = simulatedPhone((reading) => tracker.push(reading), settings);
  const errorDeg = () => gapDeg(rotationOfPose(tracker.pose(0)), rotationOfPose(phone));
  const worstDeg = (seconds, script?) => Math.max(...phone.run(seconds, script, errorDeg));
  const warnings = (seconds, script?) => phone.run(seconds, script, () => tracker.accuracy.isPoor);
  return { tracker, phone, errorDeg, worstDeg, warnings };
}

describe.each([true, false])('with a gyroscope; magnetometer stream: %s', (hasMagnetometer) => {
  test('the first reading is shown as it is', () => {
    const { tracker, worstDeg } = track({ hasMagnetometer, headingDeg: 200, pitchDeg: 10 });
    expect(tracker.pose(0)).toBeNull();
    expect(worstDeg(1)).toBeLessThan(1e-6);
  });

  test.each([0, 30, 90, -90])('a fast turn has no lag at roll %d', (rollDeg) => {
    const { phone, worstDeg } = track({ hasMagnetometer, rollDeg });
    phone.run(1);
    const sweep = (t) => ({ headingDeg: 180 * t, pitchDeg: 30 * Math.sin(3 * t) });
    expect(worstDeg(4, sweep)).toBeLessThan(0.01);
  });

  test('tipping through straight down, while turning, is exact', () => {
    const { phone, worstDeg } = track({ hasMagnetometer });
    phone.run(1);
    expect(worstDeg(4, (t) => ({ headingDeg: 20 * t, pitchDeg: -30 * t }))).toBeLessThan(0.01);
  });

  test.each([15, 25, 60, 179])(
    'a first reading %d° wrong is forgotten within a second',
    (wrongDeg) => {
      const { phone, errorDeg } = track({ hasMagnetometer, compassErrorDeg: wrongDeg });
      phone.run(0.15);
      phone.run(0.85, () => ({ compassErrorDeg: 0 }));
      expect(errorDeg()).toBeLessThan(0.1);
    },
  );

  test('a first reading with the wrong tilt is forgotten within a second', () => {
    const { phone, errorDeg } = track({ hasMagnetometer, tiltErrorDeg: -90 });
    phone.run(0.05);
    phone.run(0.95, () => ({ tiltErrorDeg: 0 }));
    expect(errorDeg()).toBeLessThan(2.5);
  });

  test.each([0.2, 0.8, 3, 3600])('a turn during a silence of %d s is caught up', (seconds) => {
    const { phone, errorDeg } = track({ hasMagnetometer });
    phone.run(20);
    phone.pause(seconds, { headingDeg: 130, pitchDeg: -20 });
    phone.run(0.1);
    expect(errorDeg()).toBeLessThan(0.1);
  });

  test('a drift of half a degree a second is learned', () => {
    const { phone, worstDeg } = track({ hasMagnetometer, driftDegPerS: 0.5 });
    phone.run(300);
    expect(worstDeg(60)).toBeLessThan(1);
  });
});

describe('the compass', () => {
  test('pulls slowly: a 10° step moves labels by under half a degree a second, but arrives', () => {
    const { tracker, phone } = track();
    phone.run(120);
    phone.compassErrorDeg = 10;
    const headings = phone.run(180, undefined, () => tracker.pose(0).headingDeg);
    const slips = headings.slice(60).map((deg, i) => headingGapDeg(deg, headings[i]));
    expect(Math.max(...slips)).toBeLessThan(0.5);
    expect(headingGapDeg(headings.at(-1), 10)).toBeLessThan(2);
  });

  test('pulls less when strength and dip are wrong', () => {
    const pulled = (field) => {
      const { phone, worstDeg } = track();
      phone.run(30);
      return worstDeg(15, () => ({ compassErrorDeg: 25, field }));
    };
    expect(pulled(BESIDE_METAL)).toBeLessThan(1);
    expect(pulled(EARTH)).toBeGreaterThan(2);
  });

  test('is believed again soon after a long start beside metal', () => {
    const { phone, errorDeg } = track({ compassErrorDeg: 70, field: BESIDE_METAL });
    phone.run(60);
    phone.run(8, () => ({ compassErrorDeg: 0, field: EARTH }));
    expect(errorDeg()).toBeLessThan(3);
  });

  test('readings that agree on nothing cannot outvote north', () => {
    const { phone, worstDeg } = track({ hasMagnetometer: false });
    phone.run(5);
    const wild = (t) => ({ compassErrorDeg: [100, -100, 180][Math.floor(t * 2) % 3] });
    expect(worstDeg(10, wild)).toBeLessThan(10);
  });
});

describe('without a gyroscope', () => {
  test('the pose goes 0.15 of the way in each 1/60 s', () => {
    const { tracker, phone } = track({ hasGyroscope: false });
    phone.run(1);
    const headings = phone.run(
      3 / 60,
      () => ({ headingDeg: 40 }),
      () => tracker.pose(0).headingDeg,
    );
    expect(headings).toEqual([1, 2, 3].map((n) => expect.closeTo(40 * (1 - 0.85 ** n), 6)));
  });

  test.each([true, false])(
    'a 90° turn settles as soon at 5 Hz as at 60 Hz; gyroscope: %s',
    (hasGyroscope) => {
      const settlingS = (rateHz) => {
        const { phone, errorDeg } = track({ hasGyroscope, rateHz });
        phone.run(1);
        const errors = phone.run(2, () => ({ headingDeg: 90 }), errorDeg);
        return (errors.findIndex((deg) => deg < 0.3) + 1) / rateHz;
      };
      expect(settlingS(60)).toBeGreaterThan(0);
      expect(Math.abs(settlingS(5) - settlingS(60))).toBeLessThan(0.2);
    },
  );

  test('359° to 1° passes through north', () => {
    const { tracker, phone } = track({ hasGyroscope: false, headingDeg: 359 });
    phone.run(1);
    const headings = phone.run(
      1,
      () => ({ headingDeg: 1 }),
      () => tracker.pose(0).headingDeg,
    );
    expect(Math.max(...headings.map((deg) => headingGapDeg(deg, 0)))).toBeLessThan(1.001);
    expect(headings.at(-1)).toBeCloseTo(1, 6);
  });

  test('a gyroscope that starts late, or stops, moves nothing', () => {
    const { worstDeg } = track({ headingDeg: 77 });
    expect(worstDeg(6, (t) => ({ hasGyroscope: t > 2 && t < 4 }))).toBeLessThan(1e-6);
  });
});

test('a repeated reading is not integrated twice', () => {
  const tracker = new AttitudeTracker();
  const phone = simulatedPhone((reading) => [1, 2, 3].forEach(() => tracker.push(reading)));
  phone.run(1, (t) => ({ headingDeg: 50 * t }));
  expect(tracker.pose(0).headingDeg).toBeCloseTo(50, 6);
});

describe('the accuracy', () => {
  const changes = (flags) => flags.filter((flag, i) => flag !== (flags[i - 1] ?? false)).length;

  test('is unknown with nothing to judge by', () => {
    const { tracker, warnings } = track({ hasGyroscope: false, hasMagnetometer: false });
    expect(warnings(5)).not.toContain(true);
    expect(tracker.accuracy.errorDeg).toBeNull();
  });

  test.each([
    ['the field', { field: BESIDE_METAL }],
    ['the field, without a gyroscope', { field: BESIDE_METAL, hasGyroscope: false }],
    ['a compass that leaves the gyroscope', { compassErrorDeg: 50, hasMagnetometer: false }],
    ['the system', { systemErrorDeg: 42 }],
    ['a magnetometer that reads zero', { field: { strengthMicroT: 0, dipDeg: 0 } }],
  ])('warns because of %s, and then clears', (_, fault) => {
    const { warnings } = track();
    expect(warnings(20)).not.toContain(true);
    expect(warnings(4, () => fault).at(-1)).toBe(true);
    const clean = { field: EARTH, compassErrorDeg: 0, systemErrorDeg: undefined };
    expect(warnings(6, () => clean).at(-1)).toBe(false);
  });

  test('does not flicker around 30°, nor for a brief spike', () => {
    const hovering = (t) => ({ systemErrorDeg: 31 + 8 * Math.sin(t) });
    expect(changes(track().warnings(60, hovering))).toBe(1);
    const spikes = (t) => ({ systemErrorDeg: t % 5 > 4.5 ? 180 : 10 });
    expect(changes(track().warnings(60, spikes))).toBe(0);
  });

  test('a magnetometer that reads 15% low is learned, not blamed', () => {
    const { tracker, phone } = track({ field: { ...EARTH, strengthMicroT: 43 } });
    phone.run(30);
    expect(tracker.accuracy.errorDeg).toBeLessThan(2);
  });

  test('a viewpoint that turns out to fit the phone ends the doubt of a start beside metal', () => {
    const { warnings } = track({ field: { strengthMicroT: 35, dipDeg: 10 } }, false);
    warnings(20);
    expect(warnings(10, () => ({ field: EARTH }))).not.toContain(true);
  });

  test('another part of the world is no fault when the place is unknown, but a magnet is', () => {
    const singapore = { strengthMicroT: 42, dipDeg: -13 };
    expect(track({ field: singapore }).warnings(5)).toContain(true);
    expect(track({ field: singapore }, false).warnings(5)).not.toContain(true);
    expect(track({ field: { ...singapore, strengthMicroT: 200 } }, false).warnings(5)).toContain(
      true,
    );
  });
});
