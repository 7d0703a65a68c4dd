import type { ReactElement, ReactNode } from 'react';

import { ListRow, type ListRowContent } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { useSheet } from '@/shared/hooks/useOverlays';

import { Sheet } from './Sheet';

export interface MenuAction extends ListRowContent {
  onPress: () => void;
}

interface MenuSheetProps {
  title?: string;
  actions: MenuAction[];
  /** Drawn above the actions. */
  children?: ReactNode;
}

export function MenuSheet({ title, actions, children }: MenuSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title}>
      {children}
      <RowGroup>
        {actions.map(({ onPress, ...content }) => (
          <ListRow
            key={content.label}
            {...content}
            accessory={null}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
