import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { PACK_FOLDER } from '../packFolder';
import { buildPack } from './buildPack';
import { downloadFederalFiles } from './federalFiles';
import { DOWNLOADS_FOLDER, SHARED_SOURCES_FOLDER } from './folders';
import { SourceError } from './place';

const USAGE = `Usage: npm run data -- [--from FOLDER | --starter] [--out FOLDER]

  --from FOLDER  Build the full pack from FOLDER's gnis/, extra/ and elevation/.
                 Default: ../shared/data if it exists, else download the federal files.
  --starter      Build the small pack, which needs no federal files.
  --out FOLDER   Where the pack goes. Default: assets/pack.`;

/** npm runs scripts from the project's root, wherever the user typed the command. */
function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function sourceFolder(from: string | undefined): Promise<string> {
  if (from !== undefined) {
    if (!existsSync(typedPath(from))) throw new SourceError(`${typedPath(from)} does not exist.`);
    return typedPath(from);
  }
  if (existsSync(SHARED_SOURCES_FOLDER)) return SHARED_SOURCES_FOLDER;
  await downloadFederalFiles(DOWNLOADS_FOLDER, console.log);
  return DOWNLOADS_FOLDER;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      from: { type: 'string' },
      out: { type: 'string' },
      starter: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.starter && values.from !== undefined) {
    throw new SourceError('Give --starter or --from, not both.');
  }
  const from = values.starter ? null : await sourceFolder(values.from);
  await buildPack(from, values.out ? typedPath(values.out) : PACK_FOLDER, console.log);
}

main().catch((error: NodeJS.ErrnoException) => {
  process.exitCode = 1;
  if (error.code?.startsWith('ERR_PARSE_ARGS'))
    return console.error(`${error.message}\n\n${USAGE}`);
  const isBug = error instanceof TypeError || error instanceof RangeError;
  console.error(isBug ? error : error.message);
  console.error('No pack was written; any earlier one is still in place.');
});
