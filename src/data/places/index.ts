import { getNetworkStateAsync, useNetworkState, type NetworkState } from 'expo-network';

import { PlacesError } from './placesError';
import { placesIn, type OnlinePlace } from './reply';

export { PlacesError, type OnlinePlace };

const TIMEOUT_MS = 10_000;
const MAX_REPLY_BYTES = 512_000;

function endpoint(): string | undefined {
  return process.env.EXPO_PUBLIC_PLACES_URL;
}

export function hasPlacesService(): boolean {
  return Boolean(endpoint());
}

/** A cabin's Wi-Fi is connected and reaches nothing. An unknown state is worth a try. */
function isOffline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected === false || isInternetReachable === false;
}

export function useIsOffline(): boolean {
  return isOffline(useNetworkState());
}

/** Counts as it reads, because a server need not state a length. */
async function boundedText({ body }: Response): Promise<string> {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let part = await reader?.read(); part && !part.done; part = await reader?.read()) {
    byteCount += part.value.length;
    if (byteCount > MAX_REPLY_BYTES) throw new PlacesError('oversized');
    text += decoder.decode(part.value, { stream: true });
  }
  return text;
}

/** Sends the query and nothing else: no position, cookie or referrer. Throws PlacesError. */
export async function searchPlaces(query: string): Promise<OnlinePlace[]> {
  if (isOffline(await getNetworkStateAsync())) throw new PlacesError('offline');
  const address = endpoint();
  if (!address) throw new PlacesError('unset');
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const url = new URL(address);
    url.searchParams.set('q', query.trim());
    const response = await fetch(url.href, {
      signal: request.signal,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
    });
    if (!response.ok) throw new PlacesError('refused');
    return placesIn(await boundedText(response));
  } catch (error) {
    const isLate = request.signal.aborted;
    // Stops the download of a reply that was turned down.
    request.abort();
    throw error instanceof PlacesError
      ? error
      : new PlacesError(isLate ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}
