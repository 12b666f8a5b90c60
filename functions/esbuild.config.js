const { buildSync, context } = require('esbuild');
const { parseArgs } = require('node:util');

const { dependencies } = require('./package.json');

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { watch: { type: 'boolean' } },
});

// A deployment installs only `dependencies`, so every other package is bundled, those of domain/ included.
const options = {
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: positionals[0] ?? 'build/index.js',
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
};

/** Builds after each change, until stdin closes. */
async function watchSources() {
  const buildContext = await context(options);
  await buildContext.watch();
  process.stdin.on('end', () => buildContext.dispose()).resume();
}

if (values.watch) watchSources();
else buildSync(options);
