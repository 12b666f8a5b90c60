const { createTransformer } = require('babel-jest').default;
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const toolchainHash = createHash('sha1')
  .update(readFileSync(require.resolve('babel-preset-expo/package.json')))
  .update(readFileSync(require.resolve('react-native-worklets/package.json')))
  .update(readFileSync(require.resolve('babel-plugin-react-compiler/package.json')))
  .update(readFileSync(__filename))
  .digest('hex');

function createBabelTransformer(platform, isNodeModule) {
  const isServer = platform === 'node';
  return createTransformer({
    babelrc: false,
    configFile: false,
    presets: ['babel-preset-expo'],
    caller: {
      name: 'metro',
      bundler: 'jest',
      engine: 'hermes',
      platform: isServer ? 'web' : platform,
      isServer,
      isNodeModule,
      supportsReactCompiler: true,
    },
  });
}

/** babel-jest as Metro calls Babel: the React Compiler runs on the app's code and not on packages. */
exports.createTransformer = ({ platform }) => {
  const sourceTransformer = createBabelTransformer(platform, false);
  const packageTransformer = createBabelTransformer(platform, true);

  return {
    canInstrument: true,
    // babel-jest's own key holds absolute paths, so each checkout would transform React Native again.
    getCacheKey: (source, filePath, { config, instrument }) =>
      createHash('sha1')
        .update(
          [toolchainHash, platform, instrument, path.relative(config.rootDir, filePath), source].join('\0'),
        )
        .digest('hex'),
    process: (source, filePath, options) =>
      (filePath.includes('node_modules') ? packageTransformer : sourceTransformer).process(
        source,
        filePath,
        options,
      ),
  };
};
