// dev/commands/run-tests.ts passes one set of variables per backend, and each worker uses its own.
const environments = JSON.parse(process.env.PEERLIGHT_TEST_ENVIRONMENTS ?? '[]');

Object.assign(process.env, environments[(Number(process.env.JEST_WORKER_ID) - 1) % environments.length]);
