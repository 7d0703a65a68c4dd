import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PeriodReport } from '@/services/reports/report.service';
import { ColorDot } from '@/shared/components/ColorDot';
import { ExpandableRowGroup } from '@/shared/components/ExpandableRowGroup';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { sizes, spacing } from '@/shared/theme/tokens';
import type { ProjectTotal } from '@/shared/types/report';
import { formatMinutes } from '@/shared/utils/format';
import { arePropsEqualByValue } from '@/shared/utils/memo';

const INITIAL_PROJECT_COUNT = 6;

interface ProjectTimeSectionProps {
  report: PeriodReport;
  showsWorkspace: boolean;
}

export function ProjectTimeSection({
  report,
  showsWorkspace,
}: ProjectTimeSectionProps): ReactElement {
  const [showsAllProjects, setShowsAllProjects] = useState(false);
  const projects = showsAllProjects
    ? report.projects
    : report.projects.slice(0, INITIAL_PROJECT_COUNT);

  return (
    <Section title="Time by project">
      <View>
        {projects.map((project) => (
          <ProjectTimeRow
            key={project.id}
            project={project}
            label={showsWorkspace ? `${project.workspaceName} / ${project.name}` : project.name}
            fraction={project.minutes / report.loggedMinutes}
          />
        ))}
        {projects.length < report.projects.length && (
          <TextButton
            label={`Show all ${report.projects.length} projects`}
            onPress={() => setShowsAllProjects(true)}
          />
        )}
      </View>
    </Section>
  );
}

interface ProjectTimeRowProps {
  project: ProjectTotal;
  label: string;
  fraction: number;
}

const ProjectTimeRow = memo(function ProjectTimeRow({
  project,
  label,
  fraction,
}: ProjectTimeRowProps): ReactElement {
  const navigation = useNavigation();
  const color = useTheme().colors.swatches[project.color];
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={isExpanded && styles.expanded}>
      <Touchable
        aria-label={`${label}: ${formatMinutes(project.minutes)}`}
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={layout.row}>
          <ColorDot color={color} />
          <Text weight="medium" numberOfLines={1} style={layout.fill}>
            {label}
          </Text>
          <Text variant="label" isTabular>
            {formatMinutes(project.minutes)}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </View>
        <ProportionBar fraction={fraction} color={color} />
      </Touchable>
      {isExpanded && (
        <ExpandableRowGroup
          items={project.tasks}
          renderRow={({ id, key, name, minutes }) => (
            <ListRow
              key={id}
              label={name}
              description={key}
              value={formatMinutes(minutes)}
              onPress={() => navigation.navigate('TaskDetail', { taskId: id })}
            />
          )}
        />
      )}
    </View>
  );
}, arePropsEqualByValue);

const styles = StyleSheet.create({
  expanded: { paddingBottom: spacing.lg },
  summary: { gap: spacing.xs, minHeight: sizes.touchTarget, paddingBottom: spacing.md },
});
