import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/directory/member-avatar';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Leaver } from '@/domain/roster/list-leavers';
import { formatCount } from '@/domain/text/format-count';
import { useOptionalMember } from '@/hooks/directory/use-directory';

interface LeaverRowProps {
  leaver: Leaver;
  isSelected: boolean;
  onChangeSelected: (isSelected: boolean) => void;
  onChooseSuccessor: () => void;
}

export function LeaverRow({
  leaver,
  isSelected,
  onChangeSelected,
  onChooseSuccessor,
}: LeaverRowProps): ReactElement {
  const { member, rowNumber, reason, reportIds, successorId } = leaver;
  const successor = useOptionalMember(successorId);
  const reports = formatCount(reportIds.length, 'direct report');
  const outcome = member.status === 'invited' ? 'Their invitation will be revoked' : 'Will be deactivated';

  return (
    <ListRow
      title={member.name}
      subtitle={`Row ${rowNumber} · ${reason}`}
      leading={<MemberAvatar member={member} size={40} />}
      trailing={
        <Checkbox label={`Deactivate ${member.name}`} checked={isSelected} onChange={onChangeSelected} />
      }
    >
      <Text variant="captionStrong" tone={isSelected ? 'error' : 'warning'}>
        {isSelected ? outcome : 'Keeps their access'}
      </Text>
      {isSelected && reportIds.length > 0 && (
        <View style={styles.reports}>
          <Text variant="caption">
            {successor
              ? `${reports} will move to ${successor.name}`
              : `${reports} will have no active manager`}
          </Text>
          <Button
            label="Choose manager"
            accessibilityLabel={`Choose a manager for ${member.name}’s reports`}
            variant="secondary"
            compact
            onPress={onChooseSuccessor}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  reports: { alignItems: 'flex-start', gap: spacing.sm },
});
