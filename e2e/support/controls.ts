export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const radio = (within, name) => within.getByRole('radio', { name, exact: true });
export const field = (within, name) => within.getByRole('textbox', { name, exact: true });
export const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
export const viewpointBar = (page) => page.getByRole('button', { name: /Change viewpoint$/ });

/** Opens the viewpoint sheet and types into the fields named in `texts`. */
export async function typeViewpoint(page, texts) {
  await viewpointBar(page).click();
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

/** Moves fingers in straight lines. Each is given as its first and its last point. */
export async function touchStroke(devtools, ...fingers) {
  const send = (type, share) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([[x0, y0], [x1, y1]], id) => ({
        id,
        x: x0 + (x1 - x0) * share,
        y: y0 + (y1 - y0) * share,
      })),
    });
  await send('touchStart', 0);
  for (let step = 1; step <= 20; step++) await send('touchMove', step / 20);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
