const { run } = require('jest');

// Exits even if a test left a socket open. Jest's own --forceExit does the same and prints a warning.
run(process.argv.slice(2)).then(() => process.exit());
