import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { unzipSync } from 'fflate';

import { SourceError } from '../place';

export interface SourceText {
  /** For messages: the file, and the member if it is a zip. */
  label: string;
  text: string;
}

const TABLE_NAME = /\.(txt|csv|tsv)$/i;

function unpack(path: string): [label: string, bytes: Uint8Array][] {
  const bytes = readFileSync(path);
  if (/\.gz$/i.test(path)) return [[path, gunzipSync(bytes)]];
  if (!/\.zip$/i.test(path)) return [[path, bytes]];
  const members = Object.entries(unzipSync(bytes, { filter: ({ name }) => TABLE_NAME.test(name) }));
  if (members.length === 0) throw new Error('it holds no .txt or .csv file');
  return members.map(([name, member]) => [`${path} (${name})`, member]);
}

export function isTableFile(name: string): boolean {
  return /\.zip$/i.test(name) || TABLE_NAME.test(name.replace(/\.gz$/i, ''));
}

/** The tables in a plain, gzipped or zipped file. */
export function readSourceTexts(path: string): SourceText[] {
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  try {
    return unpack(path).map(([label, bytes]) => ({ label, text: utf8.decode(bytes) }));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SourceError(
      code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
        ? `${path} is not UTF-8 text. Save it as UTF-8.`
        : `${path} cannot be read: ${message}.`,
    );
  }
}
