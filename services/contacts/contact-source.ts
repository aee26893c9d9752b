import type { ContactBirthday } from '@/types/contacts';
import type { PermissionState } from '@/types/permissions';

export interface ContactPermission extends PermissionState {
  /** True when iOS shares only the contacts that the user picked. */
  readonly isLimited: boolean;
}

/** Read-only access to the address book. */
export interface ContactSource {
  readonly getPermission: () => Promise<ContactPermission>;
  /** Shows no prompt when the permission is granted or finally denied. */
  readonly requestPermission: () => Promise<void>;
  /** Lets the user share more contacts while the permission is limited. */
  readonly extendLimitedAccess: () => Promise<void>;
  /** Leaves out the contacts that have no birthday. */
  readonly listBirthdays: () => Promise<ContactBirthday[]>;
}
