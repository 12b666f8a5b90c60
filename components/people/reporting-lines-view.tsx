import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/directory/member-row';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useSession } from '@/context/session-context';
import type { DirectoryMember } from '@/domain/directory/directory-member';
import {
  buildReportingTree,
  countReports,
  findTeamManagerId,
  listManagerChain,
  listReports,
} from '@/domain/directory/reporting-tree';
import { formatCount, formatInteger } from '@/domain/text/format-count';

import { ManagerChain } from './manager-chain';
import { PeopleList, PersonRow } from './people-list';

/** Shows one team at a time under its chain of managers, starting with the member's own. */
export function ReportingLinesView({ members }: { members: readonly DirectoryMember[] }): ReactElement {
  const { memberId } = useSession();
  const tree = buildReportingTree(members);
  const [selectedId, setSelectedId] = useState(() => findTeamManagerId(tree, memberId));
  const chain = listManagerChain(tree, selectedId);
  // Undefined at the top of the organisation, and when the selected manager has since been deactivated.
  const manager = chain.at(-1);
  const reports = listReports(tree, manager?.id ?? null);
  const hasReportingLines = manager !== undefined || reports.length < members.length;

  function renderRow(member: DirectoryMember): ReactElement {
    const reportCount = countReports(tree, member.id);
    if (reportCount === 0) return <PersonRow member={member} />;
    return (
      <MemberRow
        member={member}
        accessibilityLabel={`${member.name}, ${formatCount(reportCount, 'direct report')}`}
        trailing={<Badge label={formatInteger(reportCount)} icon="groups" tone="info" />}
        onPress={() => setSelectedId(member.id)}
      />
    );
  }

  return (
    <PeopleList
      key={manager?.id}
      members={reports}
      renderRow={renderRow}
      header={
        <View style={styles.header}>
          {manager && (
            <ManagerChain ancestors={chain.slice(0, -1)} manager={manager} onSelect={setSelectedId} />
          )}
          {hasReportingLines ? (
            <SectionHeader
              compact
              title={manager ? formatCount(reports.length, 'direct report') : 'Top of the organisation'}
            />
          ) : (
            <Notice
              icon="account-tree"
              tone="info"
              message="No reporting lines yet. An admin sets each person’s manager in Members."
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
