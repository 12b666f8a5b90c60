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
  peer_not_eligible: 'Someone you chose can’t be this person’s peer reviewer. Check the list and try again.',
  chooser_in_pool:
    'You’re one of this person’s anonymous reviewers, so someone else has to choose the others.',
  pooled_peer_not_removable: 'An anonymous reviewer can’t be removed once they’ve been asked.',
  cycle_edit_conflict: 'Another admin has changed the same part of this cycle.',
  kind_has_no_questions: 'Every kind of review in this cycle needs at least one question.',
  start_date_not_in_future: 'The start date has arrived, so launch the cycle now instead.',
  due_date_before_early_due_date: 'The earlier due date has to come before the cycle’s due date.',
  nominations_already_approved: 'Your nominations have been approved, so they can’t be changed.',
  too_many_nominees: 'That’s more peers than this cycle allows.',
  review_not_declinable: 'This review can’t be declined.',
};
