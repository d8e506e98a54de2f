const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '../rules'));

// A module runs when it is first used, so a start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The browser build brings a folder of fonts that have been cut down to the glyphs in use.
const fonts = process.env.SUBSET_FONTS;
if (fonts)
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name.endsWith('.ttf') ? path.join(fonts, path.basename(name)) : name, platform);

module.exports = config;
