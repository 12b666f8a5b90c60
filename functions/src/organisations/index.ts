export { createOrganisation } from './create-organisation';
export { updateOrganisation } from './update-organisation';
