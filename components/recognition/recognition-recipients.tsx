import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarStack, openPerson } from '@/components/directory/member-avatar';
import { MemberRow } from '@/components/directory/member-row';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, spacing } from '@/constants/theme';
import { getDisplayName } from '@/domain/directory/directory-member';
import { formatNameList } from '@/domain/text/format-name-list';
import { useMembers } from '@/hooks/directory/use-directory';

import { CONFETTI_WIDTH } from './confetti';

/** Opens the person, or for several recipients a sheet that lists them. */
export function RecognitionRecipients({ recipientIds }: { recipientIds: readonly string[] }): ReactElement {
  const recipients = useMembers(recipientIds);
  const [isListVisible, setIsListVisible] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const onlyRecipient = recipients.length === 1 ? recipients[0] : undefined;
  const names = formatNameList(recipients.map(getDisplayName));

  return (
    <>
      <Touchable
        aria-label={`Recognition for ${names}`}
        onPress={() => (onlyRecipient ? openPerson(onlyRecipient.id) : setIsListVisible(true))}
        style={[styles.recipients, onlyRecipient && styles.row]}
      >
        <MemberAvatarStack members={recipients} size={48} maxVisibleCount={4} />
        <View style={onlyRecipient && styles.names}>
          <Text variant="headline">{names}</Text>
          {!!onlyRecipient?.jobTitle && (
            <Text variant="caption" tone="secondary">
              {onlyRecipient.jobTitle}
            </Text>
          )}
        </View>
      </Touchable>
      <BottomSheet
        visible={isListVisible}
        title="Recognised together"
        onClose={() => setIsListVisible(false)}
        onClosed={() => {
          if (selectedId) openPerson(selectedId);
          setSelectedId(null);
        }}
      >
        <ListGroup>
          {recipients.map((recipient) => (
            <MemberRow
              key={recipient.id}
              member={recipient}
              onPress={() => {
                setSelectedId(recipient.id);
                setIsListVisible(false);
              }}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  recipients: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: CONFETTI_WIDTH - GUTTER },
  names: { flex: 1 },
});
