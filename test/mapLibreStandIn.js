const LIBRARY = '../node_modules/@maplibre/maplibre-react-native/src/modules';
const TILE_BYTES = 50_000;
const STYLE_BYTES = 131;
const BLANK_STYLE = { version: 8, sources: {}, layers: [] };

/**
 * Stands in for MapLibre's two native modules, under the library's real JavaScript. A pack needs its
 * style and four tiles. Each `step()` gives an active pack one more, or the error in `failure`.
 */
function createStandIn() {
  const listeners = { progress: new Set(), error: new Set() };
  const standIn = {
    packs: new Map(),
    rules: new Map(),
    styles: new Map(),
    failure: null,
    tileBytes: TILE_BYTES,
  };
  let lastId = 0;

  const statusOf = ({ id, isActive, tiles }) => ({
    id,
    state: tiles === 4 ? 'complete' : isActive ? 'active' : 'inactive',
    percentage: (100 * (tiles + 1)) / 5,
    completedResourceCount: tiles + 1,
    completedResourceSize: STYLE_BYTES + tiles * standIn.tileBytes,
    completedTileCount: tiles,
    completedTileSize: tiles * standIn.tileBytes,
    requiredResourceCount: 5,
  });
  const listen = (set) => (listener) => {
    set.add(listener);
    return { remove: () => set.delete(listener) };
  };
  const setActive = (isActive) => async (id) => void (standIn.packs.get(id).isActive = isActive);

  standIn.offline = {
    async createPack(options) {
      const pack = { ...options, id: `pack-${++lastId}`, isActive: true, tiles: 0 };
      standIn.packs.set(pack.id, pack);
      return pack;
    },
    getPacks: async () => [...standIn.packs.values()],
    getPackStatus: async (id) => (standIn.packs.has(id) ? statusOf(standIn.packs.get(id)) : null),
    deletePack: async (id) => void standIn.packs.delete(id),
    pausePackDownload: setActive(false),
    resumePackDownload: setActive(true),
    // As on Android, where observing a pack starts it.
    setPackObserver: setActive(true),
    mergeOfflineRegions: async (path) => {
      if (path.startsWith('/'))
        standIn.styles.set('https://map-areas.invalid/style.json', BLANK_STYLE);
    },
    clearAmbientCache: async () => {},
    onProgress: listen(listeners.progress),
    onError: listen(listeners.error),
  };

  standIn.transforms = {
    addUrlTransform: (id, _, find, replace) =>
      standIn.rules.set(id, (url) => url.replace(new RegExp(find), replace)),
    addUrlSearchParam: (id, match, name, value) =>
      standIn.rules.set(id, (url) =>
        new RegExp(match).test(url) ? `${url}?${name}=${value}` : url,
      ),
    removeUrlTransform: (id) => standIn.rules.delete(id),
    removeUrlSearchParam: (id) => standIn.rules.delete(id),
  };

  /** Where a request for `url` would really go. */
  standIn.send = (url) => [...standIn.rules.values()].reduce((sent, rule) => rule(sent), url);

  standIn.step = () => {
    for (const pack of standIn.packs.values()) {
      if (!pack.isActive || pack.tiles === 4) continue;
      const message = standIn.styles.has(pack.mapStyle)
        ? standIn.failure
        : 'Unable to resolve host';
      if (message) {
        listeners.error.forEach((listener) => listener({ id: pack.id, message }));
      } else {
        pack.tiles++;
        [...listeners.progress].forEach((listener) => listener(statusOf(pack)));
      }
    }
  };
  return standIn;
}

/** Call after each `jest.resetModules()`. The same stand-in twice is the same phone, restarted. */
function installStandIn(standIn) {
  for (const pack of standIn.packs.values()) pack.isActive = false;
  standIn.rules.clear();
  jest.doMock(`${LIBRARY}/offline/NativeOfflineModule`, () => standIn.offline);
  jest.doMock(
    `${LIBRARY}/transform-request/NativeTransformRequestModule`,
    () => standIn.transforms,
  );
  jest.doMock('@maplibre/maplibre-react-native', () => ({
    ...require(`${LIBRARY}/offline/OfflineManager`),
    ...require(`${LIBRARY}/transform-request/TransformRequestManager`),
  }));
}

module.exports = { createStandIn, installStandIn };
