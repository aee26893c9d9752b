import type { ContactSource } from './contact-source';

export function createDeviceContactSource(): ContactSource {
  return {};
}
