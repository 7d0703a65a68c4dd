import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ScreenVisibilityContext } from '@/shared/hooks/useServiceQuery';

/** The `screenLayout` of both navigators. It stops hidden screens from querying. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}
