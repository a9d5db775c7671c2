const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's barcode reader is served by us, not by its default CDN.
config.resolver.assetExts.push('wasm');

// Paper asks for a 1.3 MB icon font that the theme replaces with Ionicons.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace('icons/MaterialCommunityIcons', 'icons/Ionicons'), platform);

module.exports = config;
