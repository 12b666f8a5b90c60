export { carryOverAgenda } from './carry-over-agenda';
export { saveNote } from './save-note';
