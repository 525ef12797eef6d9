import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { inspectPage } from './inspectPage';

/** Sets the browser's own font size, as its settings do: 2 is 200%. Works before or after goto. */
export async function setTextScale(devtools, scale) {
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Waits until a new size or theme has been laid out and drawn. */
export async function settle(page) {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}

async function axeFaults(page, rule?) {
  await page.locator('main').first().waitFor({ state: 'attached' });
  // The other mode opens a second page for each run, for the sake of frames. The app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (rule ? axe.withRules(rule) : axe).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

/** Runs axe on the page as it stands. */
export async function expectAccessible(page) {
  expect(await axeFaults(page)).toEqual([]);
}

/** What axe finds in the light theme, and in the colours of the dark one. Leaves the page light. */
export async function themeFaults(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await settle(page);
  const dark = await axeFaults(page, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'light' });
  await settle(page);
  return [...(await axeFaults(page)), ...dark.map((fault) => `dark ${fault}`)];
}

/**
 * What axe cannot see, in the front dialog or sheet, or else in the whole page: controls with no
 * sayable name, 44-point target, Tab stop or focus ring, or out of reach, and text that is cut.
 * Selectors in `allow` excuse what is `dense` from the target size, and what is `floating` in a
 * picture from running off its edge or under something else. What is `shortened` on purpose
 * may have cut text.
 */
export async function layoutFaults(page, allow = {}) {
  await settle(page);
  // Focus set by a script gets a ring only if the last input was a key.
  await page.keyboard.press('F2');
  return page.evaluate(inspectPage, allow);
}

/** Every check, at the present window and text size. */
export async function expectUsable(page, allow = {}) {
  expect([...(await themeFaults(page)), ...(await layoutFaults(page, allow))]).toEqual([]);
}
