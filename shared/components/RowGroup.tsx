import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { spacing } from '@/shared/theme/tokens';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider leftInset={spacing.lg} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
