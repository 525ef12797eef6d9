import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const FOLDER = resolve(__dirname, '../../shared');

/** Federal files and outside truth live beside the checkout, because they may not be committed. */
export const hasShared = existsSync(resolve(FOLDER, 'truth'));

if (!hasShared && process.env.REQUIRE_SHARED) {
  throw new Error(`REQUIRE_SHARED is set, but ${FOLDER} is missing.`);
}

export function sharedPath(...parts: string[]): string {
  return resolve(FOLDER, ...parts);
}

/** `describe` for tests that read that folder. Read files inside the tests, not in the body. */
export function describeShared(name: string, body: () => void): void {
  if (hasShared) return describe(name, body);
  process.stderr.write(`Skipped, as ../shared is absent: ${name}\n`);
  describe.skip(name, body);
}
