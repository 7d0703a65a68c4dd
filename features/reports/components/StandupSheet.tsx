import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { WorkspaceSwitcher } from '@/features/workspaces/components/WorkspaceSwitcher';
import { getStandupText } from '@/services/reports/standup.service';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { TextField } from '@/shared/components/TextField';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTimeout } from '@/shared/hooks/useTimeout';

/** Copies the standup when it opens and when the workspace changes. */
export function StandupSheet(): ReactElement {
  const runMutation = useRunMutation();
  const generatedText = useServiceQuery('standupText', getStandupText);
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
      headerAction={<WorkspaceSwitcher hasManageLink={false} />}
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
