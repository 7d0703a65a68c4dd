import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSessionMinutes } from '@/services/focus/session-duration';
import { ExpandableRowGroup } from '@/shared/components/ExpandableRowGroup';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { useInstantFormatter } from '@/shared/hooks/useClock';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { FocusSession } from '@/shared/types/focus';
import { formatMinutes } from '@/shared/utils/format';

const OUTCOME_NAMES: Record<FocusSession['outcome'], string> = {
  completed: 'Finished',
  skipped: 'Skipped',
  reset: 'Reset',
};

interface FocusSessionSectionProps {
  sessions: FocusSession[];
}

export function FocusSessionSection({ sessions }: FocusSessionSectionProps): ReactElement {
  const formatInstant = useInstantFormatter();

  return (
    <Section title="Focus sessions">
      <ExpandableRowGroup
        items={sessions}
        renderRow={(session) => (
          <View key={session.id} accessible style={[layout.row, styles.row]}>
            <Text weight="medium" style={layout.fill}>
              {formatInstant(session.startedAt)}
            </Text>
            <Text
              variant="metadata"
              isMuted
            >{`${OUTCOME_NAMES[session.outcome]} · ${formatMinutes(getSessionMinutes(session))}`}</Text>
          </View>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
