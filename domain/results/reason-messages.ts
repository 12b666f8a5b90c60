export const RESULTS_REASON_MESSAGES = {
  calibration_not_running: 'Ratings in this cycle can’t be calibrated right now.',
  rating_changed: 'An admin has just changed this rating. Check the new one and try again.',
  sharing_not_started: 'Results in this cycle can’t be shared yet.',
  results_already_shared: 'These results have already been shared, so they can’t change.',
  results_already_acknowledged: 'You’ve already acknowledged these results.',
};
