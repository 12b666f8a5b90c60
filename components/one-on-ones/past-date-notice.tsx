import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useToday } from '@/hooks/dates/use-now';

/** Renders nothing unless `meetingDate` is before today. */
export function PastDateNotice({ meetingDate }: { meetingDate: string }): ReactElement | null {
  const today = useToday();
  if (meetingDate >= today) return null;

  return (
    <Notice
      tone="warning"
      icon="history"
      title="That date has passed"
      message="This is saved as a 1:1 you’ve already had. Its open items carry over to the next one."
    />
  );
}
