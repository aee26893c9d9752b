export type ContactSource = object;
