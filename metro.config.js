const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The version is compiled into the browser build.
config.cacheVersion = require('./package.json').version;
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');

// A module runs when it is first used, so that a cold start pays only for Today.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The demo and the benchmark's bare page swap the entry module, so that src/ never imports them.
const APP_ENTRY = './src/main';
const entry = process.env.EVENKEEL_ENTRY ?? APP_ENTRY;
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === APP_ENTRY ? entry : name, platform);

module.exports = config;
