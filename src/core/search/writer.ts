import type { Landmark } from '@core/models/landmark';
import type { PackEntry } from '@core/pack/writer';

import { blockKey, contentsKey, encodeBlock, encodeContents, type Filing } from './blocks';
import { filedWords, nameWords, termOf } from './words';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz0123456789'];
const BLOCK_ROWS = 256;
/** The share of each group's blocks that holds its most prominent names. */
const PROMINENT_SHARE = 1 / 12;

function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

function byTerm(a: Filing, b: Filing): number {
  return compareText(a.term, b.term) || compareText(a.key, b.key);
}

function byLongerSide(filings: Filing[]): (a: Filing, b: Filing) => number {
  // Between the quartiles, so that Guam and Alaska don't decide.
  const spreadDeg = (axis: 'lat' | 'lon'): number => {
    const values = Float64Array.from(filings, ({ listing }) => listing[axis]).sort();
    return values[(values.length * 3) >> 2]! - values[values.length >> 2]!;
  };
  const axis = spreadDeg('lat') > spreadDeg('lon') ? 'lat' : 'lon';
  return (a, b) => a.listing[axis] - b.listing[axis];
}

/**
 * Halves by term and by place in turn. Of n blocks, a long prefix then touches about √n, one in
 * each region, and so does a short one, which needs only the regions near the viewer.
 */
function halve(filings: Filing[], isPlacesTurn: boolean): Filing[][] {
  filings.sort(byTerm);
  const blockCount = Math.ceil(filings.length / BLOCK_ROWS);
  if (blockCount <= 1) return blockCount ? [filings] : [];
  const middle = Math.round((filings.length * (blockCount >> 1)) / blockCount);
  const wordAt = (at: number): string => filings[at]!.term.split(' ')[0]!;
  const isOneWord = wordAt(0) === wordAt(filings.length - 1);
  if (isPlacesTurn || isOneWord) filings.sort(byLongerSide(filings));
  return [filings.slice(0, middle), filings.slice(middle)].flatMap((half) =>
    halve(half, !isPlacesTurn),
  );
}

/** With the prominent names set apart, no far block of the rest can hold a good result. */
function planBlocks(group: Filing[]): Filing[][] {
  group.sort((a, b) => b.listing.prominence - a.listing.prominence);
  const prominent = Math.ceil((group.length * PROMINENT_SHARE) / BLOCK_ROWS) * BLOCK_ROWS;
  return [...halve(group.slice(0, prominent), false), ...halve(group.slice(prominent), false)];
}

/** The name index: for each first letter, one file of blocks and a table of their contents. */
export function nameIndexEntries(landmarks: readonly Landmark[]): PackEntry[] {
  const groups = new Map<string, Filing[]>();
  for (const listing of [...landmarks].sort((a, b) => compareText(a.id, b.id))) {
    const words = nameWords(listing.name);
    for (const word of new Set(filedWords(words, listing.prominence))) {
      const filing = { term: termOf(word, words), key: words.join(' '), listing };
      if (!groups.get(word.slice(0, 2))?.push(filing)) groups.set(word.slice(0, 2), [filing]);
    }
  }
  const starts = [...groups.keys()].sort();
  return LETTERS.flatMap((letter) => {
    const blocks = starts
      .filter((start) => start.startsWith(letter))
      .flatMap((start) => planBlocks(groups.get(start)!));
    const file = `names_${/\d/.test(letter) ? 'digits' : letter}`;
    return [
      { key: contentsKey(letter), file, bytes: encodeContents(blocks) },
      ...blocks.map((rows, at) => ({ key: blockKey(letter, at), file, bytes: encodeBlock(rows) })),
    ];
  });
}
