const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this address, so a change must invalidate the transform cache.
  cacheVersion: process.env.SORELLA_API_URL ?? 'debug',
  // The server's virtual environment and photos are tens of thousands of files to watch.
  resolver: { blockList: new RegExp(`^${SERVER_DIRECTORY.replace(/\W/g, '\\$&')}`) },
});
