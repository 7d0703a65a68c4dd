import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileExport } from '@/features/common/hooks/useFileExport';
import type { Write } from '@/features/common/hooks/useRunMutation';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { Text } from '@/shared/components/Text';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useSheet } from '@/shared/hooks/useOverlays';
import { spacing } from '@/shared/theme/tokens';
import type { ExportFile } from '@/shared/types/files';

interface ExportSheetProps {
  title: string;
  headerAction?: ReactNode;
  isDisabled?: boolean;
  createFile: Write<ExportFile>;
  /** Describes the file or sets its options. */
  children: ReactNode;
}

export function ExportSheet({
  title,
  headerAction,
  isDisabled,
  createFile,
  children,
}: ExportSheetProps): ReactElement {
  const { fileTransfer } = useDependencies();
  const { closeSheet } = useSheet();
  const { activeDestination, exportFile } = useFileExport();

  return (
    <Sheet title={title} headerAction={headerAction}>
      {children}
      <View style={styles.buttons}>
        <Button
          label="Share"
          icon="share"
          isDisabled={isDisabled}
          isBusy={activeDestination === 'share'}
          onPress={() => exportFile('share', createFile, { onSuccess: closeSheet })}
        />
        {fileTransfer.canSaveToDevice && (
          <>
            <Button
              label="Save to device"
              icon="download"
              variant="outlined"
              isDisabled={isDisabled}
              isBusy={activeDestination === 'device'}
              onPress={() => exportFile('device', createFile, { onSuccess: closeSheet })}
            />
            <Text variant="metadata" weight="regular" isMuted isCentered>
              To save it, choose a folder such as Documents.
            </Text>
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
