import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { GUTTER, spacing } from '@/constants/theme';
import { useOrganisation } from '@/context/identity-context';
import { formatCount } from '@/domain/text/format-count';
import { useAvailableMembers } from '@/hooks/directory/use-directory';

import { EveryoneView } from './everyone-view';
import { ReportingLinesView } from './reporting-lines-view';
import { SearchResults } from './search-results';

const VIEWS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'reporting_lines', label: 'Reporting lines' },
] as const;

/** Reads nothing: the member directory is already on the phone. */
export function PeopleScreen(): ReactElement {
  const organisation = useOrganisation();
  const members = useAvailableMembers();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('everyone');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';

  return (
    <Screen
      title="People"
      subtitle={`${formatCount(members.length, 'person', 'people')} at ${organisation.name}`}
      scrollable={false}
    >
      <View style={styles.controls}>
        <SearchField label="Search people" value={query} onChangeText={setQuery} />
        {!hasQuery && <SegmentedControl options={VIEWS} value={view} onChange={setView} />}
      </View>
      {hasQuery && <SearchResults members={members} query={deferredQuery} onClear={() => setQuery('')} />}
      {!hasQuery && view === 'everyone' && <EveryoneView members={members} />}
      {!hasQuery && view === 'reporting_lines' && <ReportingLinesView members={members} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: GUTTER, paddingVertical: spacing.xs },
});
