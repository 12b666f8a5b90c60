import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MemberCycleLoader } from '@/components/reviews/member-cycle-loader';
import { ReviewHeader } from '@/components/reviews/review-header';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { describeMember, getFirstName } from '@/domain/directory/directory-member';
import { useMember } from '@/hooks/directory/use-directory';

import { SubjectReviewers } from './subject-reviewers';

export function ReportProgressScreen(): ReactElement {
  const { cycleId, subjectId } = useLocalSearchParams<{ cycleId: string; subjectId: string }>();
  const subject = useMember(subjectId);
  const name = getFirstName(subject);

  return (
    <MemberCycleLoader cycleId={cycleId} title={name}>
      {(cycle) => (
        <Screen title={name} subtitle={cycle.name}>
          <ReviewHeader subject={subject} caption={describeMember(subject)} />
          <SubjectReviewers cycle={cycle} subject={subject} />
          <ListGroup>
            <ListRow
              icon="fact-check"
              iconTone="success"
              title="Read what’s been submitted"
              onPress={() => router.navigate(`/reviews/results/${cycleId}/${subjectId}`)}
            />
          </ListGroup>
        </Screen>
      )}
    </MemberCycleLoader>
  );
}
