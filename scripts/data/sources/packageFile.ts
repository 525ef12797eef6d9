import { join } from 'node:path';

import { PROJECT_FOLDER } from '../folders';
import { readSourceTexts } from './sourceText';

/** A data file in a development dependency. Their `exports` hide these from `require`. */
export function readPackageFile(path: string): string {
  return readSourceTexts(join(PROJECT_FOLDER, 'node_modules', path))[0]!.text;
}
