/** expo-camera cannot tell on phones before it starts. Horizon copes with one that then fails. */
export function hasCamera(): Promise<boolean> {
  return Promise.resolve(true);
}
