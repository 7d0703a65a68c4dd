import type { ReactElement } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { useLabels } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { createLabel, deleteLabel, editLabel } from '@/services/workspaces/label.service';
import { suggestSwatch } from '@/services/workspaces/suggestions';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { useOverlays } from '@/shared/hooks/useOverlays';
import type { Label } from '@/shared/types/workspace';

import { NameAndColorFields } from './NameAndColorFields';

interface LabelSheetProps {
  /** The label to edit. Without it, the sheet creates one. */
  label?: Label;
  onCreated?: (label: Label) => void;
}

export function LabelSheet({ label, onCreated }: LabelSheetProps): ReactElement {
  const { openDialog } = useOverlays();
  const labels = useLabels();
  const form = useSheetForm({
    name: label?.name ?? '',
    color: label?.color ?? suggestSwatch(labels),
  });

  const saveLabel = (): void => {
    if (label) form.submitForm((dependencies) => editLabel(dependencies, label.id, form.values));
    else form.submitForm((dependencies) => createLabel(dependencies, form.values), onCreated);
  };

  const confirmDeletion = ({ id, name }: Label): void =>
    openDialog({
      title: `Delete ${name}?`,
      message: 'The label is removed from its tasks. The tasks stay.',
      actions: [
        {
          label: 'Delete label',
          isDestructive: true,
          onPress: () => form.submitForm((dependencies) => deleteLabel(dependencies, id)),
        },
      ],
    });

  return (
    <Sheet title={label ? 'Edit label' : 'New label'} hasUnsavedChanges={form.isDirty}>
      <NameAndColorFields form={form} onSave={saveLabel} />
      {label && (
        <Button
          label="Delete"
          icon="trash-2"
          variant="outlined"
          isCompact
          isDestructive
          onPress={() => confirmDeletion(label)}
        />
      )}
    </Sheet>
  );
}
