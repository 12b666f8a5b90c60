import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSession } from '@/context/session-context';
import { useToast } from '@/context/toast-context';
import { formatLongCalendarDate } from '@/domain/dates/format-date';
import type { Survey } from '@/domain/surveys/survey';
import { stopSurveyRepeatContract } from '@/domain/surveys/survey-contracts';
import { useAction } from '@/hooks/actions/use-action';
import { callFunction } from '@/lib/callables/call-function';

export function RepeatRow({ survey: { id, repeat, nextOpenDate } }: { survey: Survey }): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const stopRepeat = useAction(async () => {
    await callFunction(session, stopSurveyRepeatContract, { surveyId: id });
    setIsConfirming(false);
    showToast({ message: 'This survey no longer repeats' });
  });

  return (
    <>
      {nextOpenDate !== null && (
        <ListGroup>
          <ListRow
            icon="event-repeat"
            iconTone="info"
            title={`Repeats ${repeat}`}
            subtitle={`Next round: ${formatLongCalendarDate(nextOpenDate)}`}
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title="Stop repeating?"
        message="No further round will open by itself. This round and its results aren’t affected."
        confirmLabel="Stop repeating"
        cancelLabel="Keep repeating"
        destructive
        onConfirm={() => stopRepeat.run()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
