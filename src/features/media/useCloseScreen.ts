import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that leaves the screen. A repeated call does not close the screen below as well. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
