import { resolve } from 'node:path';

export const PROJECT_FOLDER = resolve(__dirname, '../..');
export const SHORT_LIST_FILE = resolve(PROJECT_FOLDER, 'data/short-list.csv');
export const STARTER_TERRAIN_FOLDER = resolve(PROJECT_FOLDER, 'data/starter');
/** Federal files kept beside the checkout. */
export const SHARED_SOURCES_FOLDER = resolve(PROJECT_FOLDER, '../shared/data');
export const DOWNLOADS_FOLDER = resolve(PROJECT_FOLDER, '.cache/federal');
