// Runs a script on Node with the globals of the Hermes command-line VM.
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { constants, createContext, Script } = require('node:vm');

const sourcePath = process.argv[2];
const cachePath = `${sourcePath}.cache`;

// Hermes runs precompiled bytecode. From the second run on, V8's code cache likewise leaves nothing to compile.
const cachedData = existsSync(cachePath) ? readFileSync(cachePath) : undefined;
const script = new Script(readFileSync(sourcePath, 'utf8'), { filename: sourcePath, cachedData });
if (!cachedData) process.once('exit', () => writeFileSync(cachePath, script.createCachedData()));

const context = Object.assign(createContext(constants.DONT_CONTEXTIFY), {
  atob,
  btoa,
  TextEncoder,
  getCpuTime() {
    const { user, system } = process.cpuUsage();
    return (user + system) / 1000;
  },
  print: console.log,
  setTimeout: (callback) => void setImmediate(callback),
});
script.runInContext(context);
