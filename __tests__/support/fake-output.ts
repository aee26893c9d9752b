export function createFakeFileExchange() {
  return {};
}

export function createFakePrinter() {
  return {};
}
