import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useSession } from '@/context/session-context';
import { describeCloseDate } from '@/domain/surveys/describe-survey';
import { MIN_RESPONSE_COUNT } from '@/domain/surveys/reporting-groups';
import type { Survey } from '@/domain/surveys/survey';
import { closeSurveyContract } from '@/domain/surveys/survey-contracts';
import { useAction } from '@/hooks/actions/use-action';
import { useToday } from '@/hooks/dates/use-now';
import { useResponseCount } from '@/hooks/surveys/use-response-count';
import { callFunction } from '@/lib/callables/call-function';

import { RepeatRow } from './repeat-row';
import { ResponseRate } from './response-rate';

const KIND_LABELS = {
  agreement: 'Agreement, 1–5',
  recommendation: 'Recommendation, 0–10',
  comment: 'Optional comment',
};

export function OpenSurvey({ survey }: { survey: Survey }): ReactElement {
  const session = useSession();
  const today = useToday();
  const { data: responseCount, refetch } = useResponseCount(survey.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSurvey = useAction(async () => {
    await callFunction(session, closeSurveyContract, { surveyId: survey.id });
    setIsConfirming(false);
  });

  function requestClose(): void {
    void refetch();
    setIsConfirming(true);
  }

  return (
    <Screen title={survey.name} subtitle={describeCloseDate(survey.closeDate, today)} onRefresh={refetch}>
      <Card>
        <Text role="heading" variant="headline">
          Response rate
        </Text>
        <ResponseRate survey={survey} isLarge />
        <Notice
          inline
          icon="lock"
          message="Results appear after the close. Peerlight reminds those who haven’t answered, and nobody can see who they are."
        />
      </Card>
      <RepeatRow survey={survey} />
      <Button label="Close early" icon="lock-clock" variant="secondary" onPress={requestClose} />

      <SectionHeader title="Questions" subtitle={`Results will be broken down by ${survey.breakdown}`} />
      <ListGroup>
        {survey.questions.map(({ id, kind, prompt }) => (
          <ListRow key={id} title={prompt} subtitle={KIND_LABELS[kind]} />
        ))}
      </ListGroup>

      <ConfirmSheet
        visible={isConfirming}
        title="Close this survey now?"
        message="Later answers won’t count, and it can’t be reopened."
        confirmLabel="Close survey"
        destructive
        onConfirm={() => closeSurvey.run()}
        onClose={() => setIsConfirming(false)}
      >
        {responseCount !== undefined && responseCount < MIN_RESPONSE_COUNT && (
          <Notice
            tone="warning"
            icon="visibility-off"
            message={`With fewer than ${MIN_RESPONSE_COUNT} answers, there will be no results.`}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
