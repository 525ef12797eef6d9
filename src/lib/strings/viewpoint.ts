const coordinate = {
  sixty: 'Minutes and seconds must be less than 60',
};

export const viewpoint = {
  title: 'Viewpoint',
  bar: {
    gps: 'GPS',
    manual: 'Manual',
    seeking: 'Manual, finding GPS',
    noSignal: 'Manual, no GPS signal',
    lastFix: 'Last fix',
    spoken: '{{mode}} {{place}}. Change viewpoint',
  },
  mode: 'Position from',
  status: {
    waiting: 'Waiting for a GPS fix. Until it comes, the position below is used.',
    unavailable: 'No GPS signal. Check that location is on, or enter a position.',
    denied: 'Location is not allowed, so GPS is unavailable. Allow it in your settings.',
  },
  lat: 'Latitude',
  lon: 'Longitude',
  altitude: 'Altitude',
  unit: 'Unit',
  units: { m: 'm', ft: 'ft' },
  reference: 'Altitude measured',
  references: { agl: 'Above ground', msl: 'Above sea level' },
  heightOver: { agl: '{{height}} above ground', msl: '{{height}} above sea level' },
  apply: 'Set viewpoint',
  save: 'Save viewpoint',
  moved: 'Viewpoint moved to {{place}}',
  badLink: 'The position in the link was ignored. {{reason}}',
  faults: {
    lat: {
      ...coordinate,
      empty: 'Enter a latitude',
      unreadable: 'Write the latitude like 39.7392 or 39°44′21″N',
      range: 'Latitude must be from −90 to 90',
      otherAxis: 'E and W mark a longitude. A latitude takes N or S',
      twoSigns: 'A minus sign means south. Remove it or the N',
    },
    lon: {
      ...coordinate,
      empty: 'Enter a longitude',
      unreadable: 'Write the longitude like −104.9903 or 104°59′25″W',
      range: 'Longitude must be from −180 to 180',
      otherAxis: 'N and S mark a latitude. A longitude takes E or W',
      twoSigns: 'A minus sign means west. Remove it or the E',
    },
    altitude: {
      unreadable: 'Write the altitude as a number, like 3,000',
      ambiguous: 'That point could mark thousands or decimals. Write a whole number',
      negative: 'Altitude must be 0 or more',
      tooHigh: 'Altitude must be {{limit}} or less',
    },
    reference: '“ref” must be agl or msl',
    repeated: 'It gives a value twice',
  },
};
