import FORMAT_1 from '../../test/fixtures/storage-format-1.json';

export { FORMAT_1 };

const CAMP = Object.values(FORMAT_1).find(({ data }) => data.name === 'Ridge camp').data;

/** Saved viewpoints "Camp 1" to "Camp N", newest first, as storage holds them. */
export function campRecords(count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => {
      const createdAt = new Date(Date.UTC(2027, 0, 1) - index * 1000).toISOString();
      const data = { ...CAMP, id: `camp-${index + 1}`, name: `Camp ${index + 1}`, createdAt };
      return [`landmarks/saved/viewpoint/${data.id}`, { format: 1, data }];
    }),
  );
}

/** Fills storage before the app's first start, and not again on a reload. Text is stored as it is. */
export async function seedStorage(page, records) {
  await page.addInitScript((entries) => {
    if (localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    for (const [key, value] of entries) {
      localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }, Object.entries(records));
}
