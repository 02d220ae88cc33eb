import { useRef, useState } from 'react';
import { describeError } from '../api/errors';
import { useOverlay } from './overlay/useOverlay';

/** While a promise returned by `onPress` is pending, further presses are ignored. A rejection is shown as a toast. */
export function usePressHandler(onPress: () => unknown): { isPending: boolean; handlePress(): Promise<void> } {
  const { showToast } = useOverlay();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function handlePress() {
    const result = isRunning.current ? undefined : onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      showToast({ message: describeError(error), isError: true });
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
