import type { PermissionState } from '@/types/permissions';

/** Drops the other fields of an Expo module's permission response. */
export function toPermissionState({ granted, canAskAgain }: PermissionState): PermissionState {
  return { granted, canAskAgain };
}
