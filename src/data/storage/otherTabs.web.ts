export function onOtherTabWrite(keyPrefix: string, listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    // A null key means that everything was cleared.
    if (key === null || key.startsWith(keyPrefix)) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
