export { importMembers } from './import-members';
