import { createHash } from 'node:crypto';
import { cpSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** The worker stores one build whole or not at all, and takes over only when told or unused. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const integrityOf = (url: string): string =>
    `sha256-${createHash('sha256')
      .update(readFileSync(join(folder, url)))
      .digest('base64')}`;
  const { count, size, warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces a default that would leave out the fonts, which lie under assets/node_modules.
    globIgnores: ['sw.js', 'metadata.json', '404.html', '*/index.html'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // Names with a hash never change, so the browser's cache can supply what the page has loaded.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    // A host caught halfway through an upload then fails the install instead of spoiling it.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(entry.url) })),
      }),
    ],
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Stored for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}

/** A plain static host has no rewrite rules, so every route gets a page of its own. */
function writeRoutePages(folder: string): void {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' }).flatMap(
    (path) => /(?:^|[\\/])(?!index\.)([a-z][\w-]*)\.tsx$/.exec(path)?.[1] ?? [],
  );
  for (const page of ['404.html', ...routes.map((route) => join(route, 'index.html'))]) {
    cpSync(join(folder, 'index.html'), join(folder, page));
  }
  // GitHub Pages would otherwise hide _expo/.
  writeFileSync(join(folder, '.nojekyll'), '');
}

/** Makes an exported site usable offline, and fit for any static host. */
export async function finishOfflineEdition(folder: string): Promise<void> {
  writeRoutePages(folder);
  await writeServiceWorker(folder);
}
