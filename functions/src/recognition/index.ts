export { createRecognition } from './create-recognition';
export { deleteRecognition } from './delete-recognition';
export { recordApplause } from './record-applause';
