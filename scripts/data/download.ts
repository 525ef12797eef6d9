import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { type Log, SourceError } from './place';

export interface Patience {
  /** Failures in a row that bring no new bytes. */
  attempts: number;
  /** Doubles with each such failure. */
  firstWaitMs: number;
  /** How long the server may stay silent. */
  stallMs: number;
}

const USUAL_PATIENCE: Patience = { attempts: 5, firstWaitMs: 1_000, stallMs: 60_000 };
const PROGRESS_BYTES = 20e6;
/** How each kind of file begins. Proxies and Wi-Fi portals send their own pages with status 200. */
const SIGNATURES: Readonly<Record<string, RegExp>> = { '.zip': /^PK/, '.tif': /^(II|MM.)[*+]/ };

async function sizeOf(path: string): Promise<number> {
  return existsSync(path) ? (await stat(path)).size : 0;
}

/** Bytes received so far, and the version of the file that they belong to. */
class PartialFile {
  readonly path: string;
  private readonly versionPath: string;

  constructor(target: string) {
    this.path = `${target}.part`;
    this.versionPath = `${target}.version`;
  }

  /** Without a version there is no telling whether the rest would be of the same file. */
  async resumeHeaders(): Promise<Record<string, string>> {
    const size = await sizeOf(this.path);
    const version = existsSync(this.versionPath) ? await readFile(this.versionPath, 'utf8') : '';
    return size && version ? { Range: `bytes=${size}-`, 'If-Range': version } : {};
  }

  async restart({ headers }: Response): Promise<void> {
    await writeFile(this.path, '');
    await writeFile(this.versionPath, headers.get('etag') ?? headers.get('last-modified') ?? '');
  }

  async start(): Promise<string> {
    const file = await open(this.path);
    const { buffer } = await file.read(Buffer.alloc(4), 0, 4, 0).finally(() => file.close());
    return buffer.toString('latin1');
  }

  async discard(): Promise<void> {
    await rm(this.path, { force: true });
    await rm(this.versionPath, { force: true });
  }
}

function errorPage(url: string): SourceError {
  return new SourceError(`${url} sent a web page or some other file. Is a proxy in the way?`);
}

/** One request. A SourceError is final; anything else is worth another try. */
async function fetchRest(url: string, part: PartialFile, stallMs: number, log: Log): Promise<void> {
  const abort = new AbortController();
  const stall = setTimeout(() => abort.abort(new Error('the server went silent')), stallMs);
  try {
    const headers = { ...(await part.resumeHeaders()), 'Accept-Encoding': 'identity' };
    const response = await fetch(url, { headers, signal: abort.signal });
    const { status } = response;
    if (status === 416) await part.discard();
    if (status >= 500 || [408, 416, 429].includes(status)) throw new Error(`status ${status}`);
    if (!response.ok || !response.body) throw new SourceError(`${url} answered ${status}.`);
    if (/html|xml/.test(response.headers.get('content-type') ?? '')) throw errorPage(url);

    if (status !== 206) await part.restart(response);
    let size = await sizeOf(part.path);
    const [, first = 0, total = size] =
      /(\d+)-\d+\/(\d+)/.exec(response.headers.get('content-range') ?? '') ?? [];
    if (Number(first) !== size) {
      await part.discard();
      throw new Error('the server resumed at the wrong place');
    }
    const file = await open(part.path, 'a');
    try {
      for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
        stall.refresh();
        await file.appendFile(chunk);
        size += chunk.length;
        if (size % PROGRESS_BYTES < chunk.length) log(`  ${Math.round(size / 1e6)} MB`);
      }
    } finally {
      await file.close();
    }
    if (size < Number(total)) throw new Error('the server sent only a part');
  } finally {
    clearTimeout(stall);
    abort.abort();
  }
}

/** Retries and resumes, also across runs. `target` appears only once it is whole. */
export async function download(
  url: string,
  target: string,
  log: Log,
  patience: Patience = USUAL_PATIENCE,
): Promise<void> {
  if (existsSync(target)) return;
  await mkdir(dirname(target), { recursive: true });
  const part = new PartialFile(target);
  let mostBytes = 0;
  for (let failures = 0; ;) {
    try {
      await fetchRest(url, part, patience.stallMs, log);
      break;
    } catch (error) {
      if (error instanceof SourceError) throw error;
      const reason = ((error as Error).cause as Error)?.message || (error as Error).message;
      const bytes = await sizeOf(part.path);
      failures = bytes > mostBytes ? 1 : failures + 1;
      mostBytes = Math.max(mostBytes, bytes);
      if (failures >= patience.attempts) {
        throw new SourceError(
          `${url} could not be fetched (${reason}). Run the command again to resume, or add --starter to build without a network.`,
        );
      }
      log(`  Interrupted (${reason}); trying again`);
      await sleep(patience.firstWaitMs * 2 ** (failures - 1));
    }
  }
  const isGenuine = SIGNATURES[extname(target)]?.test(await part.start()) ?? true;
  if (isGenuine) await rename(part.path, target);
  await part.discard();
  if (!isGenuine) throw errorPage(url);
}
