import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from '@/shared/components/Icon';
import { ThemeContext } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { createPaperTheme } from '@/shared/theme/library-themes';
import { createTheme } from '@/shared/theme/theme';
import type { ThemeSettings } from '@/shared/types/settings';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

interface ThemeProviderProps {
  settings: ThemeSettings;
  children: ReactNode;
}

/** Applies the theme to our components, Paper and the system bars, then hides the splash screen. */
export function ThemeProvider({ settings, children }: ThemeProviderProps): ReactElement {
  const theme = createTheme(settings, useColorScheme() === 'dark' ? 'dark' : 'light');
  const barContentStyle = theme.scheme === 'dark' ? 'light' : 'dark';

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={createPaperTheme(theme)} settings={PAPER_SETTINGS}>
        <StatusBar style={barContentStyle} />
        <NavigationBar style={barContentStyle} />
        <View
          testID="app-background"
          style={[layout.fill, { backgroundColor: theme.colors.background }]}
          onLayout={() => hideSplashScreen()}
        >
          {children}
        </View>
      </PaperProvider>
    </ThemeContext>
  );
}
