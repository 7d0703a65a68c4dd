import type { ReactElement } from 'react';

import appConfig from '@/app.json';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';

import { AppearanceSection } from './components/AppearanceSection';
import { DataSection } from './components/DataSection';
import { PlanningSection } from './components/PlanningSection';

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen title="Settings">
      <AppearanceSection />
      <PlanningSection />
      <DataSection />
      <Text
        variant="metadata"
        weight="regular"
        isMuted
        isCentered
      >{`Noonmark ${appConfig.expo.version}`}</Text>
    </StackScreen>
  );
}
