export { amendCycle } from './amend-cycle';
export { closeCycle } from './close-cycle';
export { deleteCycle, saveCycle } from './draft-cycles';
export { launchCycle } from './launch-cycle';
export { moveManagerAssignments } from './move-manager-assignments';
export { exportCycle, getCycleResults } from './read-cycle-results';
