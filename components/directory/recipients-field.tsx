import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { isAvailableMember } from '@/domain/members/member';
import { useColleagues } from '@/hooks/directory/use-colleagues';
import { useMembers } from '@/hooks/directory/use-directory';

import { MemberAvatar } from './member-avatar';
import { MemberRow } from './member-row';
import { MemberSearch } from './member-search';
import { MemberStrip } from './member-strip';

const SUGGESTION_COUNT = 10;

interface RecipientsFieldProps {
  label: string;
  recipientIds: readonly string[];
  onChange: (recipientIds: string[]) => void;
  maxCount: number;
  /** The only recipient cannot be changed while they are available. */
  isLocked?: boolean;
  error?: string;
}

export function RecipientsField({
  label,
  recipientIds,
  onChange,
  maxCount,
  isLocked = false,
  error,
}: RecipientsFieldProps): ReactElement {
  const colleagues = useColleagues();
  const recipients = useMembers(recipientIds);
  const unavailableRecipient = recipients.find((recipient) => !isAvailableMember(recipient));
  const errorMessage = unavailableRecipient ? `${unavailableRecipient.name} is no longer active.` : error;
  const candidates = colleagues.filter(({ id }) => !recipientIds.includes(id));
  const onlyRecipient = maxCount === 1 ? recipients[0] : undefined;
  const isFull = recipients.length >= maxCount;

  function addRecipient({ id }: DirectoryMember): void {
    playSelectionHaptic();
    onChange([...recipientIds, id]);
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {onlyRecipient && (!isLocked || unavailableRecipient) && (
          <Button label="Change" variant="ghost" compact onPress={() => onChange([])} style={styles.change} />
        )}
      </View>
      {onlyRecipient && (
        <ListGroup>
          <MemberRow member={onlyRecipient} />
        </ListGroup>
      )}
      {maxCount > 1 && recipients.length > 0 && (
        <View style={styles.chips}>
          {recipients.map((recipient) => (
            <Chip
              key={recipient.id}
              label={recipient.name}
              tone="brand"
              accessibilityLabel={`Remove ${recipient.name}`}
              leading={<MemberAvatar member={recipient} size={24} />}
              trailingIcon="close"
              onPress={() => onChange(recipientIds.filter((id) => id !== recipient.id))}
            />
          ))}
        </View>
      )}
      {errorMessage && <FieldError message={errorMessage} />}
      {isFull && maxCount > 1 && (
        <Notice inline icon="info-outline" message={`You can choose up to ${maxCount} people at once.`} />
      )}
      {colleagues.length === 0 && (
        <Notice
          icon="group-add"
          message="You’re the only one here so far. Colleagues appear once invited."
          action={{ label: 'Invite a teammate', onPress: () => router.navigate('/members') }}
        />
      )}
      {!isFull && colleagues.length > 0 && (
        <MemberSearch members={candidates} suggestionCount={0} onSelect={addRecipient}>
          <MemberStrip members={candidates.slice(0, SUGGESTION_COUNT)} onSelect={addRecipient} />
        </MemberSearch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  // The touch target is taller than the label, and must not move the field when it appears.
  change: { marginVertical: -spacing.md, paddingHorizontal: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
