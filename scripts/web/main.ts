import { ensurePack } from '../data/ensurePack';
import { exportSite } from './exportSite';
import { serveSite, type ServedSite } from './serveSite';
import { TEST_SITE } from './testSite';

const SITE_FOLDER = 'dist';
// Saved places belong to the address, so the port stays the same from one run to the next.
const USUAL_PORT = 8081;

async function serveOnUsualPort(): Promise<ServedSite> {
  if (process.env.PORT) return serveSite(SITE_FOLDER, Number(process.env.PORT));
  return serveSite(SITE_FOLDER, USUAL_PORT).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    console.warn(`Port ${USUAL_PORT} is in use. Places saved there won't show on another port.`);
    return serveSite(SITE_FOLDER, 0);
  });
}

const COMMANDS: Record<string, () => Promise<unknown>> = {
  pack: () => ensurePack(),
  build: () => exportSite(SITE_FOLDER),
  start: async () => {
    await exportSite(SITE_FOLDER);
    const { url } = await serveOnUsualPort();
    console.log(`\nOpen ${url} in a browser. Ctrl+C stops the server.`);
  },
  'build-test': () =>
    exportSite(TEST_SITE.folder, {
      EXPO_PUBLIC_PLACES_URL: TEST_SITE.placesUrl,
      EXPO_PUBLIC_MAPBOX_URL: TEST_SITE.mapboxUrl,
      EXPO_PUBLIC_MAPBOX_TOKEN: TEST_SITE.mapboxToken,
    }),
  'serve-test': () => serveSite(TEST_SITE.folder, TEST_SITE.port),
};

async function main(name = ''): Promise<void> {
  const command = COMMANDS[name];
  if (!command) throw new Error(`Give one of: ${Object.keys(COMMANDS).join(', ')}.`);
  await command();
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
