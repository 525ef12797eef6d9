import { readGnis } from './gnis';
import { readPlaceTable } from './placeTable';

const HEADER = 'id,name,kind,lat,lon,elevationM,heightM,state';
const ROW = 'gnis:1,"Tall, Peak",peak,39.5,-105.25,4302,,CO';
const read = (text) => readPlaceTable({ label: 'places.csv', text });

describe('a table of places', () => {
  it.each([
    ['clean', `${HEADER}\n${ROW}\n`],
    ['Windows line ends, and none at the end', `${HEADER}\r\n${ROW}`],
    ['old Mac line ends', `${HEADER}\r${ROW}\r`],
    ['a title and empty rows', `Summits,,\n\n${HEADER}\n,,,,,,,\n${ROW}\n\n`],
    ['empty columns at the end', `${HEADER},,\n${ROW},,\n`],
    [
      'semicolons and decimal commas',
      `sep=;\n${HEADER.replaceAll(',', ';')}\ngnis:1;Tall, Peak;peak;39,5;−105,25;4302,0;;CO`,
    ],
    [
      'tabs, other capitals and another order',
      'State\tID\tName\tKind\tLat\tLon\tHeightM\tElevationM\nco\tgnis:1\t Tall,  Peak \tPeak\t39.5\t-105.25\t\t4302',
    ],
  ])('reads the same with %s', (_, text) => {
    const position = { lat: 39.5, lon: -105.25, elevationM: 4302, heightM: null, state: 'CO' };
    expect(read(text)).toEqual([
      { id: 'gnis:1', name: 'Tall, Peak', kind: 'peak', ...position, standing: {} },
    ]);
  });

  it.each([
    [ROW.replace('39.5', 'north'), 'lat "north" is not a number'],
    [ROW.replace('39.5,-105.25', '-105.25,39.5'), 'lat -105.25 is not from -90 to 90'],
    [ROW.replace('4302', '"4,302"'), 'elevationM "4,302" is ambiguous'],
    [ROW.replace('4302', '14115'), 'elevationM 14115 is not from -100 to 6300'],
    [ROW.replace('peak', 'hill'), 'kind "hill" is not one of'],
    [ROW.replace('CO', 'XX'), 'state "XX" is not a postal code'],
    [ROW.replace('gnis:', ''), 'id "1" is not like'],
    [ROW.replaceAll('"', ''), 'it has 9 fields where the header has 8'],
    ['gnis:2,Cut off,pe', 'it has 3 fields where the header has 8'],
    [ROW.replace('Peak"', 'Peak'), 'a quotation mark is not closed'],
  ])('names the line and the fault in %s', (row, fault) => {
    expect(() => read(`${HEADER}\n${ROW}\n${row}\n`)).toThrow(`places.csv, line 3: ${fault}`);
  });

  it('refuses a missing column, and a table with no rows', () => {
    expect(() => read(HEADER.replace('lon', 'x'))).toThrow('line 1: the header lacks lon');
    expect(() => read(`${HEADER}\n`)).toThrow('no rows');
  });

  it('mends the capitals of agency names', () => {
    const rows = ['Mcnary Lock And Dam (Or)', '"Wohlford, Lake Dam"'].map(
      (name) => `nid:1,${name},structure,45,-119,,60,OR`,
    );
    expect(read([HEADER, ...rows].join('\n')).map(({ name }) => name)).toEqual([
      'McNary Lock and Dam',
      'Lake Wohlford Dam',
    ]);
  });
});

describe('a GNIS file', () => {
  const CURRENT = [
    'feature_id|feature_name|feature_class|state_name|map_name|prim_lat_dec|prim_long_dec',
    '1|"Tall" Peak|Summit|Colorado|Elsewhere|39.5|-105.5',
    '2|Long Lake|Reservoir|Colorado|Elsewhere|39.6|-105.5',
    '3|Dry Creek|Stream|WYOMING|Long Lake|39.65|-105.5',
    '4|Saint Elmo|Populated Place|Colorado||38.7|-106.3',
    '5|Town of St. Elmo|Civil|Colorado||38.71|-106.3',
    '6|Lost Hill|Summit|Colorado||0.0|0.0',
    '7|Far Lake|Lake|British Columbia||49.1|-120',
  ].join('\r\n');

  it('gives kinds, states and signs of standing, and counts what it leaves out', () => {
    const file = readGnis({ label: 'DomesticNames_CO.txt.gz', text: CURRENT });
    expect(file).toMatchObject({ edition: 'current', states: ['CO'], leftOut: 2 });
    expect(
      file.features.map((one) => [one.id, one.name, one.kind, one.state, one.standing]),
    ).toEqual([
      ['gnis:1', '"Tall" Peak', 'peak', 'CO', {}],
      ['gnis:2', 'Long Lake', 'lake', 'CO', { namesMapSheet: 1 }],
      ['gnis:3', 'Dry Creek', null, 'WY', {}],
      ['gnis:4', 'Saint Elmo', 'city', 'CO', { recognised: 1 }],
      ['gnis:5', 'Town of St. Elmo', null, 'CO', {}],
    ]);
  });

  it('covers every state in it when it is the national file', () => {
    const { states } = readGnis({ label: 'DomesticNames_National.txt', text: CURRENT });
    expect(states).toEqual(['CO', 'WY']);
  });

  it('names a bad line', () => {
    expect(() => readGnis({ label: 'CO.txt', text: CURRENT.replace('39.6|', '') })).toThrow(
      'CO.txt, line 3: it has 6 fields',
    );
  });

  it('gives heights and retired classes when it is the archive', () => {
    const text = [
      'FEATURE_ID|FEATURE_NAME|FEATURE_CLASS|STATE_ALPHA|PRIM_LAT_DEC|PRIM_LONG_DEC|ELEV_IN_M',
      '1|Tall Peak|Summit|CO|39.5|-105.5|4302',
      '2|City Park|Park|CO|39.7|-105|',
      '3|Old Mine|Mine|CO|39.7|-105|2000',
    ].join('\n');
    expect(readGnis({ label: 'NationalFile.txt', text }).places).toMatchObject([
      { id: 'gnis:1', kind: 'peak', elevationM: 4302 },
      { id: 'gnis:2', kind: 'park', elevationM: null },
    ]);
  });
});
