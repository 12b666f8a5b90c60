const { createTransformer } = require('babel-jest').default;
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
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

/** Jest keeps a cache for each project. This one is common to all, so Android reuses the output for iOS. */
function readOrCreateOutput(outputPath, createOutput) {
  if (existsSync(outputPath)) return JSON.parse(readFileSync(outputPath, 'utf8'));

  const output = createOutput();
  // The rename keeps another worker from reading a partial file.
  const temporaryPath = `${outputPath}.${process.pid}`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(output));
  renameSync(temporaryPath, outputPath);
  return output;
}

/** babel-jest as Metro calls Babel: the React Compiler runs on the app's code and not on packages. */
exports.createTransformer = ({ platform }) => {
  const sourceTransformer = createBabelTransformer(platform, false);
  const packageTransformer = createBabelTransformer(platform, true);

  // babel-jest's own key holds absolute paths, so each checkout would transform React Native again.
  function getCacheKey(source, filePath, { config, instrument }) {
    // Outside production, the output for iOS and Android differs only in the value of EXPO_OS.
    const target = platform === 'node' || source.includes('EXPO_OS') ? platform : 'native';
    return createHash('sha1')
      .update([toolchainHash, target, instrument, path.relative(config.rootDir, filePath), source].join('\0'))
      .digest('hex');
  }

  return {
    canInstrument: true,
    getCacheKey,
    process(source, filePath, options) {
      const transformer = filePath.includes('node_modules') ? packageTransformer : sourceTransformer;
      return readOrCreateOutput(
        path.join(options.config.cacheDirectory, 'peerlight-babel', getCacheKey(source, filePath, options)),
        () => transformer.process(source, filePath, options),
      );
    },
  };
};
