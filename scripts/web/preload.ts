import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

/** The fonts, and the two pack files that every view reads. */
const FIRST_FILE = /\.ttf$|\/(manifest|overview)\.\w+\.bin$/;

/** These then load beside the script, which would otherwise ask for them one after another. */
export function preloadFirstFiles(folder: string): void {
  const links = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .filter((url) => FIRST_FILE.test(url))
    .map((url) => {
      const kind = url.endsWith('.ttf') ? 'font' : 'fetch';
      return `<link rel="preload" href="${url}" as="${kind}" crossorigin />`;
    });
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}
