const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper requires this icon set optionally. The app gives Paper Feather icons, so the 1.3 MB font
// would ship unused.
config.resolver.blockList = [
  config.resolver.blockList,
  /@expo[/\\]vector-icons[/\\]MaterialCommunityIcons\.js$/,
].flat();

module.exports = config;
