import type { CycleSettings } from './cycle-settings';

/** Returns one line for each group of settings, such as "Self and manager" or "Results at the close". */
export function describeCycleSettings(settings: CycleSettings): string {
  const peers = [
    settings.peerReviews === 'pooled' && 'anonymous',
    settings.nominationLimit !== null && 'nominated',
  ];
  const peerLabel = peers.filter(Boolean).join(', ');
  return [
    settings.hasUpwardReviews ? 'Self, manager and upward' : 'Self and manager',
    peerLabel !== '' && `Peers ${peerLabel}`,
    settings.hasOverallRating && (settings.hasCalibration ? 'Calibrated rating' : 'Overall rating'),
    settings.release === 'at_close' ? 'Results at the close' : 'Shared by managers',
  ]
    .filter(Boolean)
    .join('\n');
}
