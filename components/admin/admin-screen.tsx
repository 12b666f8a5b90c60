import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetupChecklist } from '@/components/home/setup-checklist';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';

import { AdminRow } from './admin-row';
import { CyclesRow, DeletionRequestsRow, ManagerChangesRow, MembersRow } from './counted-rows';

function AdminSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader compact title={title} />
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

export function AdminScreen(): ReactElement {
  const organisation = useOrganisation();

  return (
    <Screen title="Admin" subtitle={organisation.name} contentStyle={styles.content}>
      <SetupChecklist />
      <AdminSection title="People">
        <MembersRow />
        <ManagerChangesRow />
        <DeletionRequestsRow />
      </AdminSection>
      <AdminSection title="Performance and engagement">
        <CyclesRow />
        <AdminRow
          title="Surveys"
          description="Ask how people feel, anonymously"
          icon="poll"
          tone="info"
          href="/surveys"
        />
        <AdminRow
          title="Analytics"
          description="What needs attention, and the trends"
          icon="insights"
          tone="success"
          href="/analytics"
        />
      </AdminSection>
      <AdminSection title="Organisation">
        <AdminRow
          title="Organisation settings"
          description="Name, time zone and values"
          icon="settings"
          href="/organisation-settings"
        />
        <AdminRow title="Audit log" description="What admins have changed" icon="history" href="/audit-log" />
      </AdminSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  section: { gap: spacing.sm },
});
