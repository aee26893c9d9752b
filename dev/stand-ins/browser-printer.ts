import type { Printer } from '@/services/printing/printer';

export function createBrowserPrinter(): Printer {
  return {};
}
