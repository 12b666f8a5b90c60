import type { ListRenderItem } from '@shopify/flash-list';
import { Children, isValidElement, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, radii, spacing } from '@/constants/theme';
import { IsOnSheetContext } from '@/context/sheet-context';
import { useTheme } from '@/hooks/use-theme';

type ListGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a group, for a FlashList that holds several groups. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
      {children}
    </View>
  );
}

/**
 * Returns a FlashList `renderItem` that draws `items` on one card. FlashList renders a row that has moved
 * only when `renderItem` changes too, so this depends on the whole of `items` and not just on its length.
 */
export function createGroupRenderer<Item>(
  items: readonly Item[],
  renderRow: (item: Item) => ReactNode,
): ListRenderItem<Item> {
  return function renderGroupItem({ item, index }) {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </ListGroupItem>
    );
  };
}

type ListGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Draws its direct children on one card, with a separator between them. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  const isOnSheet = use(IsOnSheetContext);

  return (
    <View style={[isOnSheet && styles.onSheet, style]}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The card's edge is invisible on a sheet, so the rows align with the sheet's other content instead.
  onSheet: { marginHorizontal: -GUTTER },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg },
});
