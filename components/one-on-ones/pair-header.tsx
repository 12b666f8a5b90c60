import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberAvatarLink } from '@/components/directory/member-avatar';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import { getDisplayName, getFirstName } from '@/domain/directory/directory-member';
import { getReasonMessage } from '@/domain/errors/reason-messages';
import { getPartnerId } from '@/domain/one-on-ones/pair';
import type { PairOverview } from '@/domain/one-on-ones/pair-overview';
import { useMember } from '@/hooks/directory/use-directory';

import { RepeatCard } from './repeat-card';

export function PairHeader({ pair }: { pair: PairOverview }): ReactElement {
  const partner = useMember(getPartnerId(pair, useSession().memberId));

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <MemberAvatarLink member={partner} size={56} />
        <View style={styles.titles}>
          <Text variant="title">{getDisplayName(partner)}</Text>
          <Notice
            inline
            icon="lock"
            message={`Only you and ${getFirstName(partner)} can read these notes.`}
          />
        </View>
      </View>
      {!pair.isCurrent && <Notice icon="inventory-2" message={getReasonMessage('pair_ended')} />}
      {pair.isCurrent && pair.series && <RepeatCard pair={pair} series={pair.series} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: 2, paddingTop: spacing.xs },
});
