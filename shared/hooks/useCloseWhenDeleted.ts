import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves a detail screen whose record no longer exists. */
export function useCloseWhenDeleted(isDeleted: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
}
