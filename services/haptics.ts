import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

export interface Haptics {
  readonly playSelection: () => void;
  readonly playImpact: () => void;
}

export function createDeviceHaptics(): Haptics {
  return {
    playSelection: () => void selectionAsync(),
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  };
}
