import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that shows Today. A session in progress keeps running. */
export function useLeaveSession(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' })),
    [navigation],
  );
}
