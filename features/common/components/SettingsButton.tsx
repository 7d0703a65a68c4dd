import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components/IconButton';

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
}
