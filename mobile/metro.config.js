const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Tests sit beside the code, and must not be picked up as routes or discovered modules.
config.resolver.blockList = [config.resolver.blockList, /\.test\.jsx?$/].flat();

module.exports = config;
