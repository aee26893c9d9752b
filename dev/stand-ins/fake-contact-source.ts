import type { ContactSource } from '@/services/contacts/contact-source';

import type { StandInOptions } from '../scenarios';

export function createFakeContactSource(_options: StandInOptions): ContactSource {
  return {};
}
