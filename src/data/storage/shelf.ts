import AsyncStorage from '@react-native-async-storage/async-storage';

import { unwrapRecord, wrapRecord, type Unwrapped } from '@core/saved/envelope';
import type { Check } from '@core/saved/records';
import { oneAtATime } from '@core/work/oneAtATime';

import { onOtherTabWrite } from './otherTabs';

const ROOT = 'landmarks/';
/** Records checked between two reads, which is when a phone's screen gets a turn. */
const BATCH = 100;

export class NewerRecordError extends Error {}

/**
 * Records of one sort, each under a key of its own: a damaged one takes no other with it, and two
 * browser tabs never write over each other's.
 */
interface Shelf<T> {
  readAll(): Promise<Map<string, Unwrapped<T>>>;
  write(name: string, data: T): Promise<void>;
  remove(name: string): Promise<void>;
  /** Calls back when another browser tab changes this shelf. */
  watch(listener: () => void): () => void;
}

/** `checkFor` gives null for a name that this version doesn't know, which is left alone. */
export function openShelf<T>(
  folder: string,
  checkFor: (name: string) => Check<T> | null,
): Shelf<T> {
  const prefix = `${ROOT}${folder}/`;
  // No write overtakes a read or an earlier write.
  const inTurn = oneAtATime();

  async function readAll(): Promise<Map<string, Unwrapped<T>>> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const records = new Map<string, Unwrapped<T>>();
    for (let start = 0; start < keys.length; start += BATCH) {
      for (const [key, json] of await AsyncStorage.multiGet(keys.slice(start, start + BATCH))) {
        const name = key.slice(prefix.length);
        const check = checkFor(name);
        if (check && json !== null) records.set(name, unwrapRecord(key, json, check));
      }
    }
    return records;
  }

  /** Refuses to touch a newer version's record, and keeps a copy of a damaged one. */
  async function protect(name: string, check: Check<T>): Promise<void> {
    const json = await AsyncStorage.getItem(prefix + name);
    if (json === null) return;
    const old = unwrapRecord(prefix + name, json, check);
    if ('data' in old) return;
    if (old.fault === 'newer') throw new NewerRecordError(prefix + name);
    await AsyncStorage.setItem(`${ROOT}damaged/${folder}/${name}/${Date.now()}`, json);
  }

  return {
    readAll: () => inTurn(readAll),
    write: (name, data) =>
      inTurn(async () => {
        const check = checkFor(name);
        if (!check?.(data)) throw new Error(`Not a valid record: ${prefix}${name}`);
        await protect(name, check);
        await AsyncStorage.setItem(prefix + name, wrapRecord(data));
      }),
    remove: (name) =>
      inTurn(async () => {
        const check = checkFor(name);
        if (check) await protect(name, check);
        await AsyncStorage.removeItem(prefix + name);
      }),
    watch: (listener) => onOtherTabWrite(prefix, listener),
  };
}
