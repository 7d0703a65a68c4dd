import { useState, type ReactElement } from 'react';

import { formatInteger } from '@/shared/utils/format';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

interface ExpandableRowGroupProps<Item> {
  items: Item[];
  /** Must return an element with a key. */
  renderRow: (item: Item) => ReactElement;
}

/** A row group that mounts the first rows of a long list, and more on request. */
export function ExpandableRowGroup<Item>({
  items,
  renderRow,
}: ExpandableRowGroupProps<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <ListRow
          label="Show more"
          value={formatInteger(items.length - rowCount)}
          accessory={<Icon name="chevron-down" size={16} />}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
