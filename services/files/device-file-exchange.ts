import type { FileExchange } from './file-exchange';

export function createDeviceFileExchange(): FileExchange {
  return {};
}
