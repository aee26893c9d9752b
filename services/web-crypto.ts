import { getRandomValues } from 'expo-crypto';

/** Hermes has no `crypto` global, and `ics` draws a default UID from it for every event. */
export function installWebCrypto(): void {
  if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
}
