import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * While `isEnabled`, an action that removes the enclosing screen proceeds only if `confirmRemoval` resolves to true.
 * Unlike React Navigation's `usePreventRemove`, it can be called outside a screen, where it does nothing.
 */
export function useConfirmScreenRemoval(isEnabled: boolean, confirmRemoval: () => Promise<boolean>): void {
  const navigation = useContext(NavigationContext);
  const requestConfirmation = useEffectEvent(confirmRemoval);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return navigation?.addListener('beforeRemove', async (event) => {
      // Another listener of the same screen is already asking.
      if (event.defaultPrevented) {
        return;
      }
      event.preventDefault();
      if (await requestConfirmation()) {
        navigation.dispatch(event.data.action);
      }
    });
  }, [isEnabled, navigation]);
}
