const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match a crash report to its source map, and omits Sentry's browser-only replay code.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Evaluates each module at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A tree-shaken export caches every module's syntax tree, which a CI machine would never read again.
if (process.env.CI) config.cacheStores = [];

module.exports = config;
