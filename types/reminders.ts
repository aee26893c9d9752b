export type ReminderTrigger =
  | {
      readonly kind: 'yearly';
      /** 1 to 12. */
      readonly month: number;
      readonly day: number;
      readonly hour: number;
    }
  | { readonly kind: 'date' };

export interface ReminderRequest {
  readonly id: string;
  readonly birthdayId: string;
  readonly title: string;
  readonly body: string;
  readonly trigger: ReminderTrigger;
  /** The next firing, in epoch milliseconds. */
  readonly firingTime: number;
  /** Differs whenever the request has to be scheduled again. */
  readonly fingerprint: string;
}

export interface PendingRequest {
  readonly id: string;
  readonly fingerprint: string | null;
  /** False when the system lists the request but may have dropped its alarm. */
  readonly isAlarmConfirmed: boolean;
}
