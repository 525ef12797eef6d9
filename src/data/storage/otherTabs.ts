/** A phone runs one copy of the app, so nothing else writes. */
export function onOtherTabWrite(_keyPrefix: string, _listener: () => void): () => void {
  return () => {};
}
