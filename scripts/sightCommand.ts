import { parseArgs } from 'node:util';

import { splitPair } from '@core/geo/typedCoordinates';
import { readPosition } from '@core/geo/typedPosition';
import { MAX_RADIUS_M } from '@core/landmarks/sighting';
import { surveyFrom, type Survey } from '@core/landmarks/survey';
import { MAX_ALTITUDE_M, type ActiveViewpoint } from '@core/models/position';
import type { Pack } from '@core/pack/reader';
import { runJob } from '@core/work/job';
import { bearingText, distanceText, heightText, latLonText, numberText } from '@lib/format';
import { t } from '@lib/i18n';

const USAGE =
  'Usage: npm run -s sight -- --at=LAT,LON [--alt M --ref agl|msl] [--radius KM] [--json]';
const TABLE_ROWS = 40;

const OPTIONS = {
  at: { type: 'string' },
  alt: { type: 'string', default: '0' },
  ref: { type: 'string', default: 'agl' },
  radius: { type: 'string', default: String(MAX_RADIUS_M / 1000) },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

/** What `npm run sight` prints. Throws on bad arguments, before the pack is opened. */
export async function sightCommand(args: string[], openPack: () => Promise<Pack>): Promise<string> {
  // Node's parser would take the value in `--alt -5` or `--at -14.3,-170.7` for an option.
  const joined = args
    .join('\0')
    .replace(/(--\w+)\0(?=-[\d.])/g, '$1=')
    .split('\0');
  const { values } = parseArgs({ args: joined.filter(Boolean), options: OPTIONS });
  if (values.help) return USAGE;
  const viewpoint = readViewpoint(values);
  const radiusM = readRadiusM(values.radius);
  const survey = await runJob(surveyFrom(await openPack(), { viewpoint, radiusM }), {
    sliceMs: Infinity,
  });
  return values.json ? asJson(survey) : asTable(survey);
}

function readViewpoint(values: { at?: string; alt: string; ref: string }): ActiveViewpoint {
  // In a form, `40,105` may be one number; here a lone comma always parts the two.
  const pair = splitPair((values.at ?? '').replace(/^([^,]+),([^,]+)$/, '$1, $2'));
  if (!pair) throw new Error(`--at needs a latitude and a longitude.\n${USAGE}`);
  const altitudeRef = values.ref.toLowerCase();
  if (altitudeRef !== 'agl' && altitudeRef !== 'msl') throw new Error('--ref must be agl or msl.');
  const { position, faults } = readPosition({
    ...pair,
    altitude: values.alt,
    unit: 'm',
    altitudeRef,
  });
  if (position) return { ...position, mode: 'manual' };
  const limit = heightText(MAX_ALTITUDE_M, 'metric');
  const reasons = [
    faults.lat && `--at: ${t(`viewpoint.faults.lat.${faults.lat}`)}.`,
    faults.lon && `--at: ${t(`viewpoint.faults.lon.${faults.lon}`)}.`,
    faults.altitude && `--alt: ${t(`viewpoint.faults.altitude.${faults.altitude}`, { limit })}.`,
  ];
  throw new Error(reasons.filter(Boolean).join('\n'));
}

function readRadiusM(text: string): number {
  const radiusM = Number(text.replace(/\s*km$/i, '')) * 1000;
  if (radiusM > 0 && radiusM <= MAX_RADIUS_M) return radiusM;
  throw new Error(
    `--radius must be a number of kilometres, above 0 and up to ${MAX_RADIUS_M / 1000}.`,
  );
}

function asJson({ sightings }: Survey): string {
  const rows = sightings.map(({ landmark, distanceM, bearingDeg, elevationAngleDeg, visible }) => {
    const { id, name, kind, lat, lon, elevationM } = landmark;
    return {
      id,
      name,
      kind,
      lat,
      lon,
      elevationM,
      distanceM,
      bearingDeg,
      elevationAngleDeg,
      visible,
    };
  });
  return JSON.stringify(rows);
}

function asTable({ observer, sightings, outsideCoverage }: Survey): string {
  const visible = sightings.filter((sighting) => sighting.visible);
  const rows = visible
    .slice(0, TABLE_ROWS)
    .map(({ landmark, ...sighting }) =>
      [
        bearingText(sighting.bearingDeg).padStart(8),
        distanceText(sighting.distanceM, 'metric', 'exact').padStart(9),
        `${numberText(sighting.elevationAngleDeg, 2)}°`.padStart(8),
        landmark.kind.padEnd(9),
        landmark.name,
      ].join('  '),
    );
  const more = visible.length > rows.length ? ` These rank best; --json lists them all.` : '';
  return [
    `From ${latLonText(observer)}, ${heightText(observer.altitudeMslM, 'metric')} above sea level`,
    ...(outsideCoverage ? [t('shell.coverage')] : []),
    `${numberText(visible.length)} of ${numberText(sightings.length)} landmarks are in sight.${more}`,
    ...rows,
  ].join('\n');
}
