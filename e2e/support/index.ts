import { test as base, expect } from '@playwright/test';

import { openPackFolder } from '../../scripts/packFolder';
import { fakeCamera, fakeCompass, fakeGps, permissionSwitch } from './devices';

export { expect };
export { TEST_SITE } from '../../scripts/web/testSite';
export { expectAccessible } from './audit';
export * from './places';
export { CAMERA_PICTURE } from './shared';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export const test = base.extend({
  /** Uncaught errors so far. Any that are left at the end fail the test. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
  /** 'starter' or 'full'. */
  packEdition: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      await provide((await openPackFolder()).info.edition);
    },
    { scope: 'worker' },
  ],
  devtools: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),
  setPermission: ({ context }, provide) => provide(permissionSwitch(context)),
  compass: ({ devtools }, provide) => provide(fakeCompass(devtools)),
  camera: ({ setPermission }, provide) => provide(fakeCamera(setPermission)),
  gps: ({ devtools, setPermission }, provide) => provide(fakeGps(devtools, setPermission)),
});
