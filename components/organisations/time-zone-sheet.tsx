import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { GUTTER } from '@/constants/theme';
import { findTimeZoneOption } from '@/domain/organisations/time-zone-options';
import { searchTimeZones } from '@/domain/organisations/time-zone-search';
import { getDeviceTimeZone } from '@/domain/organisations/time-zones';
import { useTheme } from '@/hooks/use-theme';

interface TimeZoneListProps {
  selectedTimeZone: string;
  /** The time zone that is being saved. */
  pendingTimeZone?: string;
  onSelect: (timeZone: string) => void;
}

function TimeZoneList({ selectedTimeZone, pendingTimeZone, onSelect }: TimeZoneListProps): ReactElement {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const [leadingIds] = useState(() => [selectedTimeZone, getDeviceTimeZone()]);
  // The stored id can be another name for a listed time zone.
  const selectedId = findTimeZoneOption(selectedTimeZone)?.id;

  function renderStatus(id: string): ReactElement | null {
    if (id === pendingTimeZone) return <ActivityIndicator color={colors.brand} />;
    return id === selectedId ? <Icon name="check" tone="brand" /> : null;
  }

  return (
    <>
      <SearchField
        label="Search by city or country"
        placeholder="City or country"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.list}>
        <FlashList
          data={searchTimeZones(query, leadingIds)}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: { id, city, country, mainCities } }) => (
            <ListRow
              title={city}
              subtitle={[country, mainCities.filter((name) => name !== city).join(', ')]
                .filter(Boolean)
                .join(' · ')}
              accessibilityLabel={`${city}, ${country}${id === selectedId ? ', selected' : ''}`}
              trailing={renderStatus(id)}
              chevron={false}
              onPress={() => onSelect(id)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="public"
              tone="neutral"
              title="No matches"
              message="Try a country or a larger city."
            />
          }
        />
      </View>
    </>
  );
}

export function TimeZoneSheet({
  visible,
  onClose,
  ...listProps
}: TimeZoneListProps & Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  return (
    <BottomSheet title="Time zone" visible={visible} onClose={onClose} fullHeight scrollable={false}>
      <TimeZoneList {...listProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -GUTTER },
});
