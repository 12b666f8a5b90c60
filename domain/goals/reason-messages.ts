import { MAX_ANCESTOR_COUNT } from './goal';
import { MAX_KEY_RESULT_COUNT } from './key-result';

export const GOAL_REASON_MESSAGES = {
  goal_edit_conflict: 'The same part of this goal was changed on another phone. Edit to choose what to keep.',
  goal_parent_invalid: `Goals can’t support each other in a loop, or in a chain of more than ${MAX_ANCESTOR_COUNT + 1}. Choose another goal to support.`,
  key_result_limit_reached: `A goal can have up to ${MAX_KEY_RESULT_COUNT} key results, and some were added on another phone. Edit to choose which to keep.`,
};
