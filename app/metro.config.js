const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, SQLite and the barcode decoder are WebAssembly files that we serve ourselves.
config.resolver.assetExts.push('wasm');
// Metro shares one cache between checkouts, and Expo compiles the reader page's absolute path into it.
config.cacheVersion = __dirname;

module.exports = config;
