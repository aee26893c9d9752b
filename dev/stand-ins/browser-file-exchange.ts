import type { FileExchange } from '@/services/files/file-exchange';

export function createBrowserFileExchange(): FileExchange {
  return {};
}
