export { downloadDirectory } from './download-directory';
