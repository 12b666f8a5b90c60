import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/directory/member-row';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, createGroupRenderer } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { listContentStyle } from '@/components/ui/screen-body';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/constants/theme';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import { formatCount } from '@/domain/text/format-count';
import { useSortedMembers } from '@/hooks/directory/use-directory';
import { useMemberSearch } from '@/hooks/directory/use-member-search';

import { AddParticipantsSheet } from './add-participants-sheet';
import type { LoadedCycle } from './cycle-loader';
import { TeamPeersSheet } from './team-peers-sheet';

export function PeopleTab({ cycle, participants }: LoadedCycle): ReactElement {
  const { participantIds, removedIds } = participants;
  const members = useSortedMembers([...participantIds, ...removedIds]);
  const [query, setQuery] = useState('');
  const { matches } = useMemberSearch(members, query);
  const [sheet, setSheet] = useState<'participants' | 'team' | null>(null);
  const sheetProps = { cycle, participants, onClose: () => setSheet(null) };

  function renderStatusBadge({ id, status }: DirectoryMember): ReactElement | null {
    if (removedIds.includes(id)) return <Badge label="Removed" />;
    return status === 'deactivated' ? <Badge label="Deactivated" tone="warning" /> : null;
  }

  return (
    <>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        contentContainerStyle={listContentStyle}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField
              label={`Search ${formatCount(participantIds.length, 'person', 'people')}`}
              value={query}
              onChangeText={setQuery}
            />
            {cycle.status === 'open' && query === '' && (
              <ListGroup>
                <ListRow
                  icon="person-add"
                  title="Add participants"
                  onPress={() => setSheet('participants')}
                />
                <ListRow
                  icon="diversity-3"
                  iconTone="success"
                  title="Add team peer reviews"
                  subtitle="Or open a person to choose their peers."
                  onPress={() => setSheet('team')}
                />
              </ListGroup>
            )}
          </View>
        }
        renderItem={createGroupRenderer(matches, (member) => (
          <MemberRow
            member={member}
            trailing={renderStatusBadge(member)}
            onPress={() => router.navigate(`/cycles/${cycle.id}/people/${member.id}`)}
          />
        ))}
        ListEmptyComponent={
          <EmptyState icon="search-off" tone="neutral" title={query ? 'Nobody matches' : 'No participants'} />
        }
      />
      <AddParticipantsSheet {...sheetProps} visible={sheet === 'participants'} />
      <TeamPeersSheet {...sheetProps} visible={sheet === 'team'} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
