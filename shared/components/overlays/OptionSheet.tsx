import type { ReactElement, ReactNode } from 'react';

import type { ListRowContent } from '@/shared/components/ListRow';
import { OptionRow } from '@/shared/components/OptionRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { useSheet } from '@/shared/hooks/useOverlays';

import { Sheet } from './Sheet';

export interface SheetOption<Value> extends ListRowContent {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  headerAction?: ReactNode;
  options: SheetOption<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A single choice that saves and closes on tap. */
export function OptionSheet<Value extends string | number | null>({
  title,
  headerAction,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title} headerAction={headerAction}>
      <RowGroup>
        {options.map(({ value, ...content }) => (
          <OptionRow
            key={String(value)}
            {...content}
            isSelected={value === selectedValue}
            onPress={() => {
              closeSheet();
              onSelect(value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
