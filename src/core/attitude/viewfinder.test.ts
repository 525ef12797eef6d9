import { EARTH, headingGapDeg, simulatedPhone } from '@test/simulatedPhone';

import { Viewfinder } from './viewfinder';

function look(settings = {}) {
  const view = new Viewfinder();
  view.tracker.expectField(EARTH);
  const phone = simulatedPhone((reading) => view.push(reading), settings);
  const errorDeg = () => headingGapDeg(view.pose().headingDeg, phone.headingDeg);
  const worstDeg = (seconds, script?) => Math.max(...phone.run(seconds, script, errorDeg));
  phone.run(3);
  return { view, phone, errorDeg, worstDeg };
}

const shake = (t) => 0.6 * Math.sin(9 * t) + 0.8 * Math.sin(1.3 * t);

describe.each([true, false])('an alignment; gyroscope: %s', (hasGyroscope) => {
  function aligned() {
    const scene = look({ hasGyroscope, headingDeg: 100, compassErrorDeg: 20 });
    expect(scene.errorDeg()).toBeCloseTo(20);
    scene.view.alignTo(100);
    return scene;
  }

  test('corrects a compass that is 20° off, for good and also after a turn', () => {
    const { phone, worstDeg } = aligned();
    expect(worstDeg(300)).toBeLessThan(0.01);
    phone.run(4, (t) => ({ headingDeg: 100 + 60 * t }));
    phone.run(1);
    expect(worstDeg(60)).toBeLessThan(0.1);
  });

  test('outlasts a stop of the sensors', () => {
    const { view, phone, worstDeg } = aligned();
    phone.run(5);
    view.tracker.suspend();
    expect(view.pose()).toBeNull();
    expect(view.alignTo(7)).toBe(false);
    phone.pause(600, { headingDeg: 300 });
    expect(worstDeg(30)).toBeLessThan(0.01);
  });

  test('is reset to the compass', () => {
    const { view, phone, errorDeg } = aligned();
    view.resetAlignment();
    phone.run(1);
    expect(errorDeg()).toBeCloseTo(20);
  });
});

test('nudges add to the shown pose at once, and the pitch holds through a turn and a roll', () => {
  const { view, phone } = look({ headingDeg: 358, pitchDeg: 10 });
  view.nudge(3, 1);
  view.nudge(1, 0.5);
  const close = (deg) => expect.closeTo(deg, 4);
  expect(view.pose()).toMatchObject({
    headingDeg: close(2),
    facingDeg: close(2),
    pitchDeg: close(11.5),
  });
  phone.run(2, (t) => ({ headingDeg: 358 + 45 * t, rollDeg: 45 * t }));
  expect(view.pose()).toMatchObject({
    headingDeg: close(92),
    pitchDeg: close(11.5),
    rollDeg: close(90),
  });
});

test.each([0, -70, -80])(
  'the centre is aligned exactly at pitch %d, and straight down stays down',
  (pitchDeg) => {
    const { view, phone } = look({ headingDeg: 40, pitchDeg, rollDeg: 25 });
    view.declinationDeg = 7.5;
    view.alignTo(300, pitchDeg - 3);
    expect(view.pose()).toMatchObject({
      headingDeg: expect.closeTo(300),
      pitchDeg: expect.closeTo(pitchDeg - 3),
    });
    phone.run(1, (t) => ({ pitchDeg: pitchDeg + t * (-90 - pitchDeg) }));
    expect(view.pose().pitchDeg).toBeCloseTo(-90);
  },
);

describe('held by the gyroscope, an alignment', () => {
  test('is not undone by a pull that was under way', () => {
    const { view, phone, worstDeg } = look({ compassErrorDeg: 20 });
    phone.run(20);
    phone.run(5, () => ({ compassErrorDeg: -5 }));
    view.alignTo(0);
    expect(worstDeg(120)).toBeLessThan(2);
    expect(worstDeg(60)).toBeLessThan(0.5);
  });

  test('ignores a compass whose error changes with the heading', () => {
    const { view, phone, worstDeg } = look();
    view.alignTo(0);
    const turned = (t) => {
      const headingDeg = Math.min(90, 30 * t) + shake(t);
      return { headingDeg, compassErrorDeg: 10 * Math.sin((headingDeg * Math.PI) / 180) };
    };
    expect(worstDeg(300, turned)).toBeLessThan(1);
    view.tracker.suspend();
    phone.pause(60, {});
    expect(worstDeg(30)).toBeLessThan(1);
  });

  test('ignores metal that arrives, and asks for no calibration', () => {
    const { view, worstDeg } = look();
    view.alignTo(0);
    const metal = { compassErrorDeg: 80, field: { strengthMicroT: 90, dipDeg: 20 } };
    expect(worstDeg(120, () => metal)).toBeLessThan(0.1);
    expect([view.tracker.accuracy.isPoor, view.needsCalibration]).toEqual([true, false]);
    view.resetAlignment();
    expect(view.needsCalibration).toBe(true);
  });

  test('still has its drift measured by the compass', () => {
    const { view, phone, worstDeg } = look({ compassErrorDeg: 20, driftDegPerS: 0.2 });
    view.alignTo(0);
    phone.run(120, (t) => ({ headingDeg: shake(t) }));
    expect(worstDeg(600, (t) => ({ headingDeg: shake(t) }))).toBeLessThan(2);
  });

  test('made while the sensors are off, applies when they start', () => {
    const { view, phone } = look({ headingDeg: 50 });
    view.tracker.suspend();
    view.nudge(5, 0);
    phone.run(5);
    expect(view.pose().headingDeg).toBeCloseTo(55);
  });
});

describe('at an aircraft window', () => {
  test.each([
    ['left', 180],
    ['right', 0],
  ])('the %s one faces %d° on a westward track, looking straight down too', (side, facingDeg) => {
    for (const pitchDeg of [-20, -90]) {
      const { view } = look({ headingDeg: 33, pitchDeg });
      view.alignToWindow(side, 270);
      expect(headingGapDeg(view.pose().facingDeg, facingDeg)).toBeCloseTo(0);
    }
  });

  test.each([
    [true, 0],
    [true, 0.5],
    [true, 1],
    [false, 0],
    [false, 0.5],
    [false, 1],
  ])('a turn counts once; gyroscope: %s, share that the compass sees: %d', (hasGyroscope, seen) => {
    const { view, phone, errorDeg } = look({ hasGyroscope, compassErrorDeg: 110 });
    view.alignToWindow('right', 270);
    const turnedDeg = (t) => Math.min(90, Math.max(0, 1.5 * (t - 60)));
    for (let second = 0; second < 300; second++) {
      // GPS reports a second late, and with noise.
      view.followTrack((270 + turnedDeg(second - 1) + 0.4 * Math.sin(second * 2.1)) % 360);
      phone.run(1, (t) => ({
        headingDeg: turnedDeg(second + t) + (hasGyroscope ? shake(second + t) : 0),
        compassErrorDeg: 110 - (1 - seen) * turnedDeg(second + t),
      }));
      if (second > 125) expect(errorDeg()).toBeLessThan(3);
    }
  });

  test('a look along the wing, long before a turn, is not taken for the turn', () => {
    const { view, phone } = look({ hasGyroscope: false });
    view.alignToWindow('right', 270);
    phone.run(20, () => ({ headingDeg: 30 }));
    view.followTrack(300);
    expect(view.pose().headingDeg).toBeCloseTo(60);
  });
});
