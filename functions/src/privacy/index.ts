import type { Feature } from '../platform/feature';
import { completeDeletion } from './complete-deletion';
import { deleteOrganisation } from './delete-organisation';
import { eraseOrganisationJob } from './erase-organisation';
import { eraseMemberJob, repeatErasureJob } from './erasure-jobs';
import { exportMemberData } from './export-member-data';
import { getErasureStatus } from './get-erasure-status';
import { revokeInvitation } from './revoke-invitation';
import { setDeletionRequest } from './set-deletion-request';

export const privacyFeature: Feature = {
  callables: [
    completeDeletion,
    deleteOrganisation,
    exportMemberData,
    getErasureStatus,
    revokeInvitation,
    setDeletionRequest,
  ],
  jobs: [eraseMemberJob, eraseOrganisationJob, repeatErasureJob],
};
