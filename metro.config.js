const { readdirSync } = require('node:fs');
const { join } = require('node:path');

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

// A browser runs a module only when it is first used, which skips most of the libraries at start-up.
// The core is left out, since its hot loops would pay for a lookup at each use.
const core = join(__dirname, 'src/core');
const blockList = Object.fromEntries(
  readdirSync(core, { recursive: true }).map((file) => [join(core, file), true]),
);
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const usual = await getTransformOptions(entries, options, ...rest);
  const inlineRequires = options.platform === 'web' && { blockList };
  return { ...usual, transform: { ...usual.transform, inlineRequires } };
};

module.exports = config;
