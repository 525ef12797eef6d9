import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { dipoleDipDeg, playTrace } from './traces/play';
import { readTrace } from './traces/read';

const USAGE = 'Usage: npm run -s replay -- TRACE.csv [--field MICROTESLA] [--dip=DEGREES]';

function numberOption(
  name: string,
  text: string | undefined,
  min: number,
  max: number,
): number | undefined {
  if (text === undefined) return undefined;
  const value = text.trim() ? Number(text.replace(',', '.')) : NaN;
  if (value >= min && value <= max) return value;
  throw new Error(`--${name} must be a number from ${min} to ${max}, not "${text}".`);
}

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { field: { type: 'string' }, dip: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(`Name one trace file.\n${USAGE}`);
  const strengthMicroT = numberOption('field', values.field, 20, 70);
  const dipDeg = numberOption('dip', values.dip, -90, 90);
  if (dipDeg !== undefined && strengthMicroT === undefined) throw new Error('--dip needs --field.');
  const field = strengthMicroT
    ? { strengthMicroT, dipDeg: dipDeg ?? dipoleDipDeg(strengthMicroT) }
    : null;
  const readings = readTrace(readFileSync(positionals[0]!, 'utf8'));
  const rows = playTrace(readings, field).map(
    ({ headingDeg, pitchDeg }) =>
      `${(+headingDeg.toFixed(3) % 360).toFixed(3)},${pitchDeg.toFixed(3)}`,
  );
  console.log(['heading,pitch', ...rows].join('\n'));
}

try {
  main();
} catch (error) {
  console.error(`replay: ${(error as Error).message}`);
  process.exitCode = 1;
}
