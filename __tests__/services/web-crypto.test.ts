import { installWebCrypto } from '@/services/web-crypto';

const originalDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

afterEach(() => Object.defineProperty(globalThis, 'crypto', originalDescriptor));

it('provides getRandomValues on an engine without Web Crypto', () => {
  Reflect.deleteProperty(globalThis, 'crypto');
  installWebCrypto();
  expect(globalThis.crypto).toEqual({ getRandomValues: expect.any(Function) });
});

it('leaves an existing implementation in place', () => {
  const expectedCrypto = globalThis.crypto;
  installWebCrypto();
  expect(globalThis.crypto).toBe(expectedCrypto);
});
