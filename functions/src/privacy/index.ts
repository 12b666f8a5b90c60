export { getErasureStatus } from './get-erasure-status';
