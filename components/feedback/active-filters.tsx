import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { getDisplayName } from '@/domain/directory/directory-member';
import { TONE_LABELS } from '@/domain/feedback/feedback';
import { useOptionalMember } from '@/hooks/directory/use-directory';
import type { FeedbackFilter } from '@/lib/feedback/feedback-queries';

export interface FilterProps {
  filter: FeedbackFilter;
  onFilterChange: (filter: FeedbackFilter) => void;
}

export function ActiveFilters({ filter, onFilterChange }: FilterProps): ReactElement {
  const person = useOptionalMember(filter.personId);

  return (
    <View style={styles.chips}>
      {filter.tone && (
        <Chip
          label={TONE_LABELS[filter.tone]}
          accessibilityLabel={`Remove filter ${TONE_LABELS[filter.tone]}`}
          trailingIcon="close"
          onPress={() => onFilterChange({ ...filter, tone: null })}
        />
      )}
      {person && (
        <Chip
          label={getDisplayName(person)}
          accessibilityLabel={`Remove filter ${person.name}`}
          leading={<MemberAvatar member={person} size={24} />}
          trailingIcon="close"
          onPress={() => onFilterChange({ ...filter, personId: null })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
});
