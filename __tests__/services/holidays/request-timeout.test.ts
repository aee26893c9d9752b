import { runWithTimeout } from '@/services/holidays/request-timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [7999, false],
  [8000, true],
])('after %i ms, the signal has aborted: %s', (elapsedMilliseconds, isAborted) => {
  const sendRequest = jest.fn((_signal: AbortSignal) => new Promise(() => undefined));
  runWithTimeout(sendRequest).catch(() => undefined);
  jest.advanceTimersByTime(elapsedMilliseconds);
  expect(sendRequest.mock.calls[0][0].aborted).toBe(isAborted);
});

it('rejects even when the request ignores its signal', async () => {
  const result = runWithTimeout(() => new Promise(() => undefined));
  jest.runAllTimers();
  await expect(result).rejects.toThrow('timeoutMilliseconds=8000');
});

it('leaves no timer after a response', async () => {
  await runWithTimeout(async () => 'body');
  expect(jest.getTimerCount()).toBe(0);
});
