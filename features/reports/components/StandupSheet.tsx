import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useSettings } from '@/features/common/hooks/useSettings';
import { WorkspaceFilter } from '@/features/workspaces/components/WorkspaceFilter';
import { getStandupText } from '@/services/reports/standup.service';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { TextField } from '@/shared/components/TextField';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTimeout } from '@/shared/hooks/useTimeout';

/** Copies the standup when it opens and when the workspace changes. */
export function StandupSheet(): ReactElement {
  const runMutation = useRunMutation();
  const [workspaceId, setWorkspaceId] = useState(useSettings().selectedWorkspaceId);
  const generatedText = useServiceQuery('standupText', getStandupText, workspaceId);
  // Keyed by the generated text, so an edit survives a switch to another workspace and back.
  const [editedTexts, setEditedTexts] = useState<Record<string, string>>({});
  const [copiedText, setCopiedText] = useState<string>();
  const text = editedTexts[generatedText] ?? generatedText;
  const isCopied = text === copiedText;

  const copyStandup = (): void =>
    runMutation(({ copyText }) => copyText(text), {
      failureMessage: 'The standup couldn’t be copied.',
      onSuccess: () => setCopiedText(text),
    });
  useTimeout(copyStandup, 0, generatedText);

  return (
    <Sheet
      title="Standup"
      headerAction={<WorkspaceFilter workspaceId={workspaceId} onSelect={setWorkspaceId} />}
      hasUnsavedChanges={text !== generatedText && !isCopied}
      hasDraggableContent
    >
      <TextField
        label="Standup text"
        isLabelHidden
        variant="body"
        multiline
        style={styles.input}
        hint={isCopied ? 'Copied. You can edit it and copy it again.' : 'Not copied yet.'}
        value={text}
        onChangeText={(editedText) =>
          setEditedTexts({ ...editedTexts, [generatedText]: editedText })
        }
      />
      <Button label="Copy again" icon="copy" onPress={copyStandup} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 360 },
});
