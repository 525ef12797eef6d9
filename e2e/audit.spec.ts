import { expect, test } from './support';
import { layoutFaults, setTextScale, themeFaults } from './support/audit';

const pageOf = (body) => `<!doctype html><html lang="en"><title>Sample</title>
  <style>
    body { overflow: hidden; height: 100vh; margin: 0 }
    button { min-width: 44px; min-height: 44px }
    :focus-visible { outline: 3px solid }
  </style>
  <main><h1>Sample</h1>${body}</main>`;
const boxed = (overflow, content) =>
  `<div style="height: 60px; overflow: ${overflow}"><div style="height: 90px"></div>${content}</div>`;

const SAMPLES = [
  ['<button>Go</button>', []],
  ['<button aria-label="&#xF0156;"></button>', ['no name']],
  ['<button aria-label="Submit">Go</button>', ['name is not its text']],
  ['<button style="min-height: 40px">Go</button>', ['small target']],
  ['<button class="dot" style="min-height: 18px">Go</button>', []],
  ['<button tabindex="-1">Go</button>', ['no Tab stop']],
  ['<div aria-hidden="true"><button>Go</button></div>', ['unseen Tab stop']],
  ['<button style="outline: none">Go</button>', ['no focus ring']],
  ['<button style="margin-left: 400px">Go</button>', ['cut control', 'cut text']],
  ['<button class="pin" style="margin-left: 400px">Go</button>', []],
  [boxed('hidden', '<button>Go</button>'), ['cut control', 'cut text']],
  [boxed('auto', '<button>Go</button>'), []],
  ['<button>Go</button><div style="position: fixed; inset: 0"></div>', ['covered control']],
  ['<p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Terrain</p>', ['cut text']],
  ['<p style="width: 30px; overflow-wrap: anywhere">Terrain</p>', ['split word']],
];

test('each layout check finds its own fault and no other', async ({ page }) => {
  for (const [body, expected] of SAMPLES) {
    await page.setContent(pageOf(body));
    const faults = await layoutFaults(page, { dense: '.dot', floating: '.pin' });
    expect
      .soft(
        faults.map((fault) => fault.split(':')[0]),
        body,
      )
      .toEqual(expected);
  }
});

test('axe runs in both themes', async ({ page }) => {
  const darkOnly = '<style>@media (prefers-color-scheme: dark) { h1 { color: #ddd } }</style>';
  await page.setContent(pageOf(`${darkOnly}<input>`));
  const faults = await themeFaults(page);
  expect(faults.map((fault) => fault.split(':')[0])).toEqual(['label', 'dark color-contrast']);
});

test("the app's text follows the browser's font size", async ({ page, devtools }) => {
  await page.goto('/saved');
  const title = page.getByText('Nothing saved yet');
  await expect(title).toHaveCSS('font-size', '22px');
  await setTextScale(devtools, 2);
  await expect(title).toHaveCSS('font-size', '44px');
  await expect(title).toHaveCSS('line-height', '56px');
});
