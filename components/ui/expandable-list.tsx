import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';

const INITIAL_ROW_COUNT = 4;
const EXPANSION_ROW_COUNT = 30;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialRowCount?: number;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

export function ExpandableList<Item>({
  items,
  initialRowCount = INITIAL_ROW_COUNT,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const nextRowCount = Math.min(EXPANSION_ROW_COUNT, items.length - rowCount);

  return (
    <ListGroup>
      {items.slice(0, rowCount).map(renderItem)}
      {nextRowCount > 0 && (
        <Button
          variant="ghost"
          compact
          label={`Show ${nextRowCount} more`}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </ListGroup>
  );
}
