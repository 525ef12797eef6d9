const { getDefaultConfig } = require('expo/metro-config');

const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('bin');

// Metro inlines these into the files that it caches, but leaves them out of the cache's key, and
// every checkout shares that cache. A test build's stand-in addresses could reach a release.
const inlinedSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();
config.cacheVersion = JSON.stringify([__dirname, version, inlinedSettings]);

module.exports = config;
