import { act, renderHook } from '@testing-library/react-native';

import { TodayProvider } from '@/app/providers/TodayProvider';
import { ServicesContext } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';

const services = { getCurrentTime: () => new Date() };

const wrapper = ({ children }) => (
  <ServicesContext value={services}>
    <TodayProvider>{children}</TodayProvider>
  </ServicesContext>
);

afterEach(() => jest.useRealTimers());

it('rolls today over at midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 11, 31, 23, 59) });
  const { result } = renderHook(useToday, { wrapper });

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2028-01-01');
});
