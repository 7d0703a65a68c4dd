import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useIsNarrowWindow } from '@/shared/hooks/useIsNarrowWindow';
import { useTheme } from '@/shared/hooks/useTheme';
import { blendColors } from '@/shared/theme/color';
import { layout } from '@/shared/theme/layout';
import { BLACK, getSwatchColor, WHITE } from '@/shared/theme/palettes';
import { radii, spacing } from '@/shared/theme/tokens';
import type { WorkspaceSummary } from '@/shared/types/workspace';
import { formatInteger, formatMinutes } from '@/shared/utils/format';

const PROJECT_ROW_COUNT = 2;

interface WorkspaceCardProps {
  workspace: WorkspaceSummary;
  onPress: () => void;
}

export function WorkspaceCard({ workspace, onPress }: WorkspaceCardProps): ReactElement {
  const { colors, scheme } = useTheme();
  const isNarrow = useIsNarrowWindow();
  // The light scheme's swatches are dark enough for white text in both schemes.
  const coverColor = getSwatchColor(workspace.color, 'light');
  const backStyle = { backgroundColor: blendColors(coverColor, BLACK, 0.2) };
  const gradientId = `cover-${workspace.color}`;
  const openText = `${formatInteger(workspace.openTaskCount)} open`;
  const weekText = `${formatMinutes(workspace.weekMinutes)} this week`;

  return (
    <Touchable
      aria-label={[workspace.name, workspace.prefix, openText, weekText].join(', ')}
      onPress={onPress}
    >
      <View style={[styles.tab, backStyle]} />
      <View style={[styles.back, backStyle]}>
        <View
          style={[
            styles.projects,
            { backgroundColor: scheme === 'dark' ? colors.raised : colors.card },
          ]}
        >
          {workspace.projects.slice(0, PROJECT_ROW_COUNT).map((project) => (
            <View key={project.id} style={layout.row}>
              <Text
                variant="metadata"
                weight="regular"
                isMuted
                isFixedSize
                numberOfLines={1}
                style={layout.fill}
              >
                {project.name}
              </Text>
              <Text variant="metadata" weight="regular" isMuted isFixedSize>
                {formatInteger(project.openTaskCount)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.cover, { backgroundColor: coverColor }]}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={blendColors(coverColor, WHITE, 0.1)} />
              <Stop offset="1" stopColor={blendColors(coverColor, BLACK, 0.08)} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.coverContent}>
          <View style={layout.row}>
            <Text
              variant={isNarrow ? 'subheading' : 'heading'}
              color={WHITE}
              isFixedSize
              numberOfLines={1}
              style={layout.fill}
            >
              {workspace.name}
            </Text>
            <Icon name="more-horizontal" color={WHITE} />
          </View>
          <Text
            variant="badge"
            color={WHITE}
            isFixedSize
            numberOfLines={1}
          >{`${workspace.prefix} · ${openText}`}</Text>
          <Text
            variant="metadata"
            weight="regular"
            color={WHITE}
            isFixedSize
            numberOfLines={1}
            style={styles.week}
          >
            {weekText}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    width: '44%',
    height: 12,
    marginLeft: spacing.lg,
    marginBottom: -1,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  back: { height: 100, marginHorizontal: 2, padding: spacing.sm, borderRadius: radii.largeCard },
  projects: { flex: 1, gap: spacing.xs, padding: spacing.md, borderRadius: radii.control },
  cover: { marginTop: -27, borderRadius: radii.largeCard, overflow: 'hidden' },
  coverContent: { padding: 14 },
  week: { marginTop: spacing.md },
});
