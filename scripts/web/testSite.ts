/** The build that browser tests run against. It never lands in dist/, so it cannot be shipped. */
export const TEST_SITE = {
  folder: '.cache/e2e',
  port: Number(process.env.E2E_PORT || 4173),
  // The test browser resolves neither name, so only a test's own `route` can answer them.
  placesUrl: 'http://places.localhost/search',
  mapboxUrl: 'http://mapbox.localhost',
  mapboxToken: 'pk.stand-in',
};
