export { removeUnusedPhotos } from './remove-unused-photos';
