import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type ListGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a group. Use it directly in a FlashList, where rows have no common parent. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
      {children}
    </View>
  );
}

type ListGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Draws its direct children on one card, with a separator between them. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={style}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg },
});
