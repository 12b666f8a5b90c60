import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { getReviewTitle } from '@/domain/reviews/describe-review';
import { useMember } from '@/hooks/directory/use-directory';
import { useUnsendableDraftIds } from '@/hooks/reviews/use-review-drafts';
import { useStoredValue } from '@/hooks/storage/use-stored-value';
import { getReviewDraftKey } from '@/lib/reviews/review-draft';

function DraftRow({ assignmentId }: { assignmentId: string }): ReactElement | null {
  const draft = useStoredValue(getReviewDraftKey(assignmentId));
  const subject = useMember(draft?.subjectId ?? '');
  if (!draft) return null;

  return (
    <ListRow
      icon="history-edu"
      iconTone="warning"
      title={getReviewTitle(draft.kind, subject)}
      subtitle={`Unsent draft · ${draft.cycleName}`}
      onPress={() => router.navigate(`/reviews/${assignmentId}`)}
    />
  );
}

export function UnsendableDrafts(): ReactElement | null {
  const assignmentIds = useUnsendableDraftIds();
  if (assignmentIds.length === 0) return null;

  return (
    <ListGroup style={styles.group}>
      {assignmentIds.map((id) => (
        <DraftRow key={id} assignmentId={id} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.md },
});
