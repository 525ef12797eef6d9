import { readFileSync, readdirSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';

import { describeShared, sharedPath } from '@test/shared';
import { headingGapDeg } from '@test/simulatedPhone';

import { dipoleDipDeg, playTrace } from './play';
import { readTrace } from './read';

const FIELD = { strengthMicroT: 47.06, dipDeg: 61 };

test('a dipole is level at its equator, dips 63.4° at latitude 45° and is vertical at its pole', () => {
  const dips = [25, 29.7 * Math.sqrt(2.5), 65].map(dipoleDipDeg);
  expect(dips).toEqual([0, expect.closeTo(63.43), 90]);
});

describeShared('recorded phones, with optical truth', () => {
  const textOf = (name) => String(gunzipSync(readFileSync(sharedPath('truth/traces', name))));

  test.each([
    ['iphone5-clean-2', 0, 0],
    ['iphone5-disturbed-2', 1, 4],
  ])('the calibration warning on %s changes %d to %d times', (name, fewest, most) => {
    const poses = playTrace(readTrace(textOf(`${name}.csv.gz`)), FIELD);
    const changes = poses.filter(
      (pose, i) => pose.needsCalibration !== (poses[i - 1]?.needsCalibration ?? false),
    );
    expect(changes.length).toBeGreaterThanOrEqual(fewest);
    expect(changes.length).toBeLessThanOrEqual(most);
  });

  test.each([
    ['clean', 0.88],
    ['disturbed', 0.6],
  ])('in a %s field the heading is off by at most %d of the system’s own error', (kind, limit) => {
    const names = readdirSync(sharedPath('truth/traces')).filter((name) => name.includes(kind));
    const total = { app: 0, system: 0 };
    for (const text of names.map(textOf)) {
      const poses = playTrace(readTrace(text), FIELD);
      parse(text, { columns: true }).forEach(({ t, qw, qx, qy, qz, true_heading }, i) => {
        if (t < 5 || true_heading === '') return;
        const systemDeg = (Math.atan2(-(qx * qz + qw * qy), qw * qx - qy * qz) * 180) / Math.PI;
        total.app += headingGapDeg(poses[i].headingDeg, +true_heading);
        total.system += headingGapDeg(systemDeg, +true_heading);
      });
    }
    expect(total.app / total.system).toBeLessThan(limit);
  });
});
