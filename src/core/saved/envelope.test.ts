import FORMAT_1 from '@test/fixtures/storage-format-1.json';

import { unwrapRecord, wrapRecord } from './envelope';
import { isSavedLandmark, isSavedViewpoint, isViewpointChoice, SETTING_CHECKS } from './records';

const isText = (value) => typeof value === 'string';
const dataUnder = (part) => Object.entries(FORMAT_1).find(([key]) => key.includes(part))[1].data;

it('reads back what it wrote', () => {
  expect(unwrapRecord('key', wrapRecord('dark'), isText)).toEqual({ data: 'dark' });
});

it.each(['', '{"format":1,"da', 'null', '"dark"', '{"format":0,"data":""}', '{"format":1}'])(
  'calls %j damaged',
  (json) => expect(unwrapRecord('key', json, isText)).toEqual({ fault: 'damaged' }),
);

it('tells a newer format from damage', () => {
  expect(unwrapRecord('key', '{"format":99,"data":7}', isText)).toEqual({ fault: 'newer' });
});

it('runs the migrations that a record has not had, in order', () => {
  const migrations = [(data, key) => `${data} ${key}`, (data) => `${data}!`];
  const open = (format) =>
    unwrapRecord('key', JSON.stringify({ format, data: 'a' }), isText, migrations);
  expect([1, 2, 3, 4].map(open)).toEqual([
    { data: 'a key!' },
    { data: 'a!' },
    { data: 'a' },
    { fault: 'newer' },
  ]);
});

it.each([
  ['saved/viewpoint/', isSavedViewpoint],
  ['saved/landmark/', isSavedLandmark],
  ['active/viewpoint', isViewpointChoice],
])('checks every field of %s', (part, check) => {
  const data = dataUnder(part);
  expect(check(data)).toBe(true);
  expect(Object.keys(data).filter((field) => check({ ...data, [field]: [] }))).toEqual([]);
});

it.each([{ lat: 91 }, { lon: '3' }, { altitudeM: -5 }, { name: ' ' }, { createdAt: 'never' }])(
  'refuses a viewpoint with %j',
  (change) => expect(isSavedViewpoint({ ...dataUnder('saved/viewpoint/'), ...change })).toBe(false),
);

it('takes only known kinds as the filter', () => {
  expect([[], ['peak'], ['volcano'], 'peak'].map(SETTING_CHECKS.kinds)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
