import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onForeground` each time the app returns to the foreground, and not on mount. */
export function useForegroundEffect(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && handleForeground()), []);
}
