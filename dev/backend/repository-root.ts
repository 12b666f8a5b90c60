import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const FUNCTIONS_BUNDLE_PATH = path.join(REPOSITORY_ROOT, 'functions/build');
