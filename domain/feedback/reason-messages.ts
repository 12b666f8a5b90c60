import { MAX_SENT_ITEM_COUNT } from './send-quota';

export const FEEDBACK_REASON_MESSAGES = {
  recipient_is_sender: 'Choose someone other than yourself.',
  recipient_unavailable: 'Someone you chose is no longer active in your organisation.',
  send_limit_reached: `You can send ${MAX_SENT_ITEM_COUNT} messages an hour. This one is safe here: try again later.`,
  value_tag_unknown: 'That value is no longer on your organisation’s list.',
  feedback_already_replied: 'You’ve already replied to this feedback.',
};
