/** Who made the data in the pack. Show it with `t('credits.sources', { returnObjects: true })`. */
export const credits = {
  title: 'Data credits',
  sources: [
    {
      what: 'Names and heights',
      who: 'Geographic Names Information System, U.S. Geological Survey. Public domain.',
    },
    { what: 'National parks', who: 'National Park Service. Public domain.' },
    { what: 'Dams', who: 'National Inventory of Dams, U.S. Army Corps of Engineers.' },
    {
      what: 'Airports',
      who: 'Federal Aviation Administration, with names and sizes from OurAirports. Public domain.',
    },
    {
      what: 'Towns and populations',
      who: 'GeoNames (geonames.org), under CC BY 4.0. Filtered and merged with federal names.',
    },
    {
      what: 'Well-known places',
      who: 'This app’s own short list, model-compiled and checked against the federal files.',
    },
    {
      what: 'Terrain',
      who: 'National Geospatial-Intelligence Agency (DTED) and U.S. Geological Survey (SRTM, GMTED2010).',
    },
    {
      what: 'Terrain in the starter pack',
      who: 'PRISM Climate Group, Oregon State University; pvlib, from Mapzen terrain tiles (USGS, NOAA).',
    },
    { what: 'State outlines', who: 'U.S. Census Bureau, through us-atlas. Public domain.' },
    {
      what: 'Other countries’ coasts and borders',
      who: 'Natural Earth, through world-atlas. Public domain.',
    },
    {
      what: 'Sea level for GPS',
      who: 'EGM96 geoid, NASA and the National Geospatial-Intelligence Agency.',
    },
    {
      what: 'Magnetic declination',
      who: 'World Magnetic Model 2025, NOAA and the British Geological Survey.',
    },
  ],
};
