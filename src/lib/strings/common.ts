import { PACK_FAULT_TEXTS } from '@core/pack/packError';

export const common = {
  appName: 'Landmark Identifier',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  retry: 'Try again',
  save: 'Save',
  openSettings: 'Open settings',
};

export const screens = {
  horizon: 'Horizon',
  look: 'Look around',
  terrain: 'Terrain',
  radar: 'Radar',
  map: 'Map',
  saved: 'Saved',
  nearby: 'Nearby',
  search: 'Search',
  settings: 'Settings',
};

export const kinds = {
  peak: { name: 'Peak', plural: 'Peaks', spoken: 'peak' },
  lake: { name: 'Lake', plural: 'Lakes', spoken: 'lake' },
  city: { name: 'City', plural: 'Cities', spoken: 'city' },
  airport: { name: 'Airport', plural: 'Airports', spoken: 'airport' },
  park: { name: 'Park', plural: 'Parks', spoken: 'park' },
  structure: { name: 'Structure', plural: 'Structures', spoken: 'structure' },
};

export const measures = {
  m: '{{value}} m',
  km: '{{value}} km',
  ft: '{{value}} ft',
  mi: '{{value}} mi',
  degrees: '{{value}}°',
  bearing: '{{value}}° {{point}}',
  points: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW',
  turn: { left: 'Turn left {{value}}°', right: 'Turn right {{value}}°', ahead: 'Ahead' },
  spoken: {
    sighting: '{{name}}, {{kind}}, {{distance}}, bearing {{bearing}} degrees',
    left: 'turn left {{value}}',
    right: 'turn right {{value}}',
    ahead: 'ahead',
  },
};

export const shell = {
  crashTitle: 'Something went wrong',
  crashBody: 'Your saved places are safe. Try again, and if this repeats, restart the app.',
  notFound: 'There is no such page',
  notFoundBody: 'The link may be mistyped.',
  goHome: 'Go to the start',
  dataFailed: 'The landmark data could not be read. {{reason}}',
  packFaults: PACK_FAULT_TEXTS,
  coverage: 'Few landmarks here: the included database covers the United States',
  loading: 'Finding landmarks',
  tabs: 'Views',
  kindFilter: 'Kinds of landmark',
};
