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
