import type { Haptics } from '@/services/haptics';
import type { ScreenReader } from '@/services/screen-reader';

export const SILENT_HAPTICS: Haptics = {
  playSelection: () => undefined,
  playImpact: () => undefined,
};

export function createFakeScreenReader(isEnabled: boolean): ScreenReader {
  return {
    subscribe(listener) {
      listener(isEnabled);
      return () => undefined;
    },
    announce: () => undefined,
  };
}
