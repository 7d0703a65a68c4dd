import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyView } from '@/shared/components/EmptyView';
import { Text } from '@/shared/components/Text';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { DEFAULT_THEME_SETTINGS } from '@/shared/types/settings';
import { getRootCauseMessage } from '@/shared/utils/errors';

import { ThemeProvider } from './ThemeProvider';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

/** Uses the default theme, because the stored settings may be unreadable. */
export function ErrorScreen({ title, message, error, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <ThemeProvider settings={DEFAULT_THEME_SETTINGS}>
      <SafeAreaView style={layout.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyView
            motif="cloud"
            title={title}
            message={message}
            action={{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }}
          />
          <Text variant="metadata" weight="regular" isMuted isCentered selectable>
            {getRootCauseMessage(error)}
          </Text>
        </ScrollView>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter, paddingBottom: 96 },
});
