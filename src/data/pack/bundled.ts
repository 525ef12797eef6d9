/** Metro lists the files when it bundles, so the app builds with any pack, or with none. */
export function bundledPackFiles(): ReturnType<typeof require.context> {
  return require.context('../../../assets/pack', false, /\.bin$/);
}
