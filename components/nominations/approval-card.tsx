import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PeerSearch } from '@/components/cycles/peer-options';
import { MemberAvatar } from '@/components/directory/member-avatar';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { MAX_PEER_COUNT, type Cycle } from '@/domain/cycles/cycle';
import { getDisplayName, getFirstName } from '@/domain/directory/directory-member';
import { MIN_POOL_SIZE } from '@/domain/reviews/pooled-assignment';
import { formatCount } from '@/domain/text/format-count';
import { useMember, useMembers } from '@/hooks/directory/use-directory';
import type { ApprovalItem } from '@/hooks/nominations/use-approval-form';
import { useTheme } from '@/hooks/use-theme';

/** From this many reviews, a reviewer's load is highlighted. */
const HIGH_LOAD_COUNT = 8;

interface ApprovalCardProps {
  cycle: Cycle;
  item: ApprovalItem;
  /** The number of reviews that a reviewer would have after this approval, once it is known. */
  getLoad: (reviewerId: string) => number | undefined;
  onChange: (nomineeIds: string[]) => void;
}

function LoadLabel({ load }: { load: number | undefined }): ReactElement {
  const isLoadHigh = load !== undefined && load >= HIGH_LOAD_COUNT;
  return (
    <Text variant={isLoadHigh ? 'captionStrong' : 'caption'} tone={isLoadHigh ? 'warning' : 'secondary'}>
      {load === undefined
        ? 'Counting their reviews…'
        : `${formatCount(load, 'review')} in all${isLoadHigh ? ', which is a lot' : ''}`}
    </Text>
  );
}

export function ApprovalCard({ cycle, item, getLoad, onChange }: ApprovalCardProps): ReactElement {
  const { subjectId, nomineeIds, hasNominated, isPoolTooSmall } = item;
  const { colors } = useTheme();
  const subject = useMember(subjectId);
  const nominees = useMembers(nomineeIds);
  const [isChoosing, setIsChoosing] = useState(false);
  const name = getFirstName(subject);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <MemberAvatar member={subject} size={40} />
        <View style={styles.fill}>
          <Text role="heading" variant="headline">
            {getDisplayName(subject)}
          </Text>
          <Text variant="caption" tone="secondary">
            {hasNominated
              ? formatCount(nomineeIds.length, 'peer')
              : 'Hasn’t nominated. You can choose for them.'}
          </Text>
        </View>
        <IconButton
          icon="person-add-alt"
          label={`Add a peer for ${subject.name}`}
          tone="brand"
          onPress={() => setIsChoosing(true)}
        />
      </View>
      {nominees.length > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
      {nominees.map((nominee) => (
        <View key={nominee.id} style={styles.row}>
          <View style={styles.nomineeAvatar}>
            <MemberAvatar member={nominee} size={28} />
          </View>
          <View accessible style={styles.fill}>
            <Text variant="label">{nominee.name}</Text>
            <LoadLabel load={getLoad(nominee.id)} />
          </View>
          <IconButton
            icon="close"
            label={`Remove ${nominee.name} from ${name}’s peers`}
            tone="secondary"
            onPress={() => onChange(nomineeIds.filter((id) => id !== nominee.id))}
          />
        </View>
      ))}
      {isPoolTooSmall && (
        <Notice
          inline
          tone="warning"
          icon="warning-amber"
          message={`Anonymous reviews need at least ${MIN_POOL_SIZE} peers to be shown.`}
        />
      )}
      <BottomSheet
        visible={isChoosing}
        title={`Peers for ${name}`}
        fullHeight
        onClose={() => setIsChoosing(false)}
        footer={<Button label="Done" onPress={() => setIsChoosing(false)} />}
      >
        {nomineeIds.length === MAX_PEER_COUNT && (
          <Notice message={`You can choose up to ${MAX_PEER_COUNT} peers.`} />
        )}
        <PeerSearch
          cycle={cycle}
          subject={subject}
          selectedIds={nomineeIds}
          onChange={(ids) => onChange(ids.slice(0, MAX_PEER_COUNT))}
        />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separator: { height: StyleSheet.hairlineWidth, marginVertical: spacing.xs, marginRight: spacing.sm },
  nomineeAvatar: { width: 40, alignItems: 'center' },
  fill: { flex: 1 },
});
