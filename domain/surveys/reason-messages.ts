import { MIN_RESPONSE_COUNT } from './reporting-groups';
import { MAX_OPEN_SURVEY_COUNT } from './survey';

export const SURVEY_REASON_MESSAGES = {
  survey_audience_too_small: `Ask at least ${MIN_RESPONSE_COUNT} people, so that answers stay anonymous.`,
  survey_close_date_invalid: 'That closing date has passed or is too far ahead. Choose another.',
  survey_name_in_use: 'A survey with this name is still running. Close it first, or choose another name.',
  survey_already_launched: 'This survey launched on your first try, without the changes you’ve made since.',
  too_many_open_surveys: `Up to ${MAX_OPEN_SURVEY_COUNT} surveys can be open at once. Close one first.`,
  // The close deletes the receipts, so the server cannot distinguish a late response from a resend.
  survey_closed: 'The survey has closed. Answers that hadn’t arrived by then aren’t counted.',
  survey_already_answered: 'You’ve already answered this survey. Only your first answers count.',
  survey_has_no_results: 'This survey has no results to share.',
  survey_already_published: 'These results have already been published.',
  survey_round_superseded: 'The next round has already opened. Stop the repeat from that round.',
};
