export { completeDeletion } from './complete-deletion';
export { exportMemberData } from './export-member-data';
export { getErasureStatus } from './get-erasure-status';
export { resumeErasures } from './resume-erasures';
export { setDeletionRequest } from './set-deletion-request';
