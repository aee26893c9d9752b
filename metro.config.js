const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// FlashList is installed for the benchmark alone, but @gorhom/bottom-sheet bundles it if it resolves.
config.resolver.blockList = [config.resolver.blockList, /@shopify[\\/]flash-list/].flat();

module.exports = config;
