const { buildSync } = require('esbuild');

const { dependencies } = require('./package.json');

// A deployment installs only `dependencies`, so every other package is bundled, those of domain/ included.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/index.ts'],
  outfile: process.argv[2] ?? 'build/index.js',
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
