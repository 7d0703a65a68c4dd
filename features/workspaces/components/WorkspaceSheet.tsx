import { useState, type ReactElement } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { useWorkspaces } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { suggestPrefix, suggestSwatch } from '@/services/workspaces/suggestions';
import { createWorkspace, editWorkspace } from '@/services/workspaces/workspace.service';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { SwatchPicker } from '@/shared/components/SwatchPicker';
import { TextField } from '@/shared/components/TextField';
import type { Workspace } from '@/shared/types/workspace';
import { formatTaskKey } from '@/shared/utils/format';

interface WorkspaceSheetProps {
  /** The workspace to edit. Without it, the sheet creates one. */
  workspace?: Workspace;
}

export function WorkspaceSheet({ workspace }: WorkspaceSheetProps): ReactElement {
  const workspaces = useWorkspaces();
  const [isPrefixSuggested, setIsPrefixSuggested] = useState(!workspace);
  const { values, errors, isDirty, setValues, submitForm } = useSheetForm({
    name: workspace?.name ?? '',
    prefix: workspace?.prefix ?? '',
    color: workspace?.color ?? suggestSwatch(workspaces),
  });
  const exampleKey = formatTaskKey(values.prefix.toUpperCase() || 'ACME', 1);

  const changeName = (name: string): void => {
    const usedPrefixes = workspaces.map(({ prefix }) => prefix);
    setValues(isPrefixSuggested ? { name, prefix: suggestPrefix(name, usedPrefixes) } : { name });
  };

  const changePrefix = (prefix: string): void => {
    setIsPrefixSuggested(false);
    setValues({ prefix });
  };

  const submitWorkspace = (): void =>
    submitForm<unknown>((dependencies) =>
      workspace
        ? editWorkspace(dependencies, workspace.id, values)
        : createWorkspace(dependencies, values),
    );

  return (
    <Sheet title={workspace ? 'Edit workspace' : 'New workspace'} hasUnsavedChanges={isDirty}>
      <TextField
        label="Name"
        placeholder="Client or company"
        autoFocus={!workspace}
        autoCapitalize="words"
        returnKeyType="done"
        value={values.name}
        error={errors.name}
        onChangeText={changeName}
      />
      <TextField
        label="Key prefix"
        hint={
          workspace
            ? 'Changing it changes the key of every task here.'
            : `2 to 6 letters. The first task will be ${exampleKey}.`
        }
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={values.prefix}
        error={errors.prefix}
        onChangeText={changePrefix}
      />
      <SwatchPicker selectedId={values.color} onSelect={(color) => setValues({ color })} />
      <Button label={workspace ? 'Save' : 'Create workspace'} onPress={submitWorkspace} />
    </Sheet>
  );
}
