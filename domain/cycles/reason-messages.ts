import { MAX_OPEN_CYCLE_COUNT } from './cycle';

export const CYCLE_REASON_MESSAGES = {
  cycle_not_open: 'This review cycle isn’t open.',
  cycle_already_launched: 'This cycle has been launched, so it can’t be edited or deleted.',
  cycle_has_no_questions: 'Add at least one question before launching.',
  cycle_has_no_participants: 'Choose at least one active participant before launching.',
  too_many_open_cycles: `Up to ${MAX_OPEN_CYCLE_COUNT} cycles can be open at once. Close one first.`,
  due_date_before_start: 'The due date can’t be before the start date.',
  cycle_member_unavailable: 'Someone you chose is no longer active.',
  subject_not_participant: 'Only people who take part in this cycle can be reviewed.',
  peer_is_subject: 'Nobody can be their own peer reviewer.',
};
