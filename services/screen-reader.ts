import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  readonly subscribe: (listener: (isEnabled: boolean) => void) => () => void;
  readonly announce: (message: string) => void;
}

export function createDeviceScreenReader(): ScreenReader {
  return {
    subscribe(listener) {
      void AccessibilityInfo.isScreenReaderEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
      return () => subscription.remove();
    },
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
