import type { ReactElement, ReactNode } from 'react';

import { useWorkspaceOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { DropdownButton } from '@/shared/components/DropdownButton';
import { OptionSheet, type SheetOption } from '@/shared/components/overlays/OptionSheet';
import { useOverlays } from '@/shared/hooks/useOverlays';

const ALL_WORKSPACES_OPTION: SheetOption<null> = {
  value: null,
  label: 'All Workspaces',
  icon: 'layers',
};

interface WorkspaceFilterProps {
  workspaceId: string | null;
  includesArchived?: boolean;
  sheetAction?: ReactNode;
  onSelect: (workspaceId: string | null) => void;
}

/** Chooses one workspace, or all of them. */
export function WorkspaceFilter({
  workspaceId,
  includesArchived,
  sheetAction,
  onSelect,
}: WorkspaceFilterProps): ReactElement {
  const { openSheet } = useOverlays();
  const options = [ALL_WORKSPACES_OPTION, ...useWorkspaceOptions({ includesArchived })];
  const { label, color } =
    options.find(({ value }) => value === workspaceId) ?? ALL_WORKSPACES_OPTION;

  const openOptions = (): void =>
    openSheet(
      <OptionSheet<string | null>
        title="Workspace"
        headerAction={sheetAction}
        options={options}
        selectedValue={workspaceId}
        onSelect={onSelect}
      />,
    );

  return <DropdownButton label="Workspace" value={label} dotColor={color} onPress={openOptions} />;
}
