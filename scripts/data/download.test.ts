import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { download } from './download';
import { FEDERAL_FILES, downloadFederalFiles } from './federalFiles';

const ZIP = Buffer.from('PK' + '0123456789'.repeat(1000));
const QUICK = { attempts: 3, firstWaitMs: 1, stallMs: 5000 };

let server, url, folder, target, requests, answers;

/** Honours Range and If-Range, and hangs up after `limit` bytes. */
const serve =
  (body = ZIP, { limit = Infinity, etag = '"1"' } = {}) =>
  (request, response) => {
    const resumes = request.headers.range && request.headers['if-range'] === etag;
    const first = resumes ? Number(/\d+/.exec(request.headers.range)[0]) : 0;
    const rest = body.subarray(first);
    response.writeHead(resumes ? 206 : 200, {
      etag,
      'content-length': rest.length,
      ...(resumes && { 'content-range': `bytes ${first}-${body.length - 1}/${body.length}` }),
    });
    if (rest.length <= limit) return response.end(rest);
    response.write(rest.subarray(0, limit));
    setTimeout(() => response.destroy(), 100);
  };
const answer =
  (status, body = '', headers = {}) =>
  (_, response) =>
    response.writeHead(status, headers).end(body);
const fetchZip = (patience = QUICK) => download(url, target, () => {}, patience);

beforeEach(async () => {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request.headers);
    (answers.length > 1 ? answers.shift() : answers[0])(request, response);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  url = `http://127.0.0.1:${server.address().port}/names.zip`;
  folder = mkdtempSync(join(tmpdir(), 'download-'));
  target = join(folder, 'names.zip');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(folder, { recursive: true });
});

describe('download', () => {
  it('retries a busy server, leaves only the file, and does not fetch it twice', async () => {
    answers = [answer(503), answer(429), serve()];
    await fetchZip();
    await fetchZip();
    expect(readFileSync(target)).toEqual(ZIP);
    expect(readdirSync(folder)).toEqual(['names.zip']);
    expect(requests).toHaveLength(3);
  });

  it('resumes for as long as each try brings more', async () => {
    answers = [serve(ZIP, { limit: 2500 })];
    await fetchZip();
    expect(readFileSync(target)).toEqual(ZIP);
    expect(requests.map(({ range }) => range)).toEqual([
      undefined,
      'bytes=2500-',
      'bytes=5000-',
      'bytes=7500-',
      'bytes=10000-',
    ]);
  });

  it('gives up with advice, and resumes in the next run', async () => {
    answers = [serve(ZIP, { limit: 4000 }), answer(500)];
    await expect(fetchZip()).rejects.toThrow(/status 500.*again to resume/);
    expect(existsSync(target)).toBe(false);
    answers = [serve()];
    await fetchZip();
    expect(requests.at(-1).range).toBe('bytes=4000-');
    expect(readFileSync(target)).toEqual(ZIP);
  });

  it('starts again when the file has changed meanwhile', async () => {
    const newer = Buffer.from('PK' + 'abc'.repeat(3000));
    answers = [serve(ZIP, { limit: 4000 }), serve(newer, { etag: '"2"' })];
    await fetchZip();
    expect(readFileSync(target)).toEqual(newer);
  });

  it.each([
    ['refuses the range', answer(416)],
    ['resumes elsewhere', answer(206, 'xx', { 'content-range': 'bytes 7-8/9' })],
  ])('starts again when the server %s', async (_, fault) => {
    answers = [serve(ZIP, { limit: 4000 }), fault, serve()];
    await fetchZip();
    expect(requests.at(-1).range).toBeUndefined();
    expect(readFileSync(target)).toEqual(ZIP);
  });

  it('does not wait for ever on a silent server', async () => {
    answers = [() => {}];
    await expect(fetchZip({ ...QUICK, stallMs: 30 })).rejects.toThrow('went silent');
  });

  it.each([
    [answer(200, '<html>Sign in</html>', { 'content-type': 'text/html' }), 'sent a web page'],
    [answer(200, '<html>Sign in</html>', { 'content-type': 'application/zip' }), 'sent a web page'],
    [answer(200), 'sent a web page'],
    [answer(404, '<Error>NoSuchKey</Error>'), 'answered 404'],
  ])('refuses an error page at once and keeps none of it (%#)', async (page, message) => {
    answers = [page];
    await expect(fetchZip()).rejects.toThrow(message);
    expect(requests).toHaveLength(1);
    expect(readdirSync(folder)).toEqual([]);
  });
});

describe('the federal files', () => {
  it('go where the build looks for them', async () => {
    answers = [serve(), serve(Buffer.from('II*\0')), serve(Buffer.from('MM\0*'))];
    await downloadFederalFiles(folder, () => {}, [
      { folder: 'gnis', url },
      { folder: 'elevation', url: url.replace('names.zip', 'intel.tif') },
      { folder: 'elevation', url: url.replace('names.zip', 'motorola.tif') },
    ]);
    expect(readdirSync(join(folder, 'gnis'))).toEqual(['names.zip']);
    expect(readdirSync(join(folder, 'elevation')).sort()).toEqual(['intel.tif', 'motorola.tif']);
  });

  it('name terrain tiles as USGS does', () => {
    expect(FEDERAL_FILES.map((file) => file.url)).toContainEqual(
      expect.stringContaining('/150darcsec/mea/W120/30N120W_20101117_gmted_mea150.tif'),
    );
  });
});
