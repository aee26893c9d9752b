import { isWritableRange } from '@/utils/markers/write-range';

it.each([
  ['2027-01-10', '2027-01-10', true],
  ['2027-01-10', '2032-01-10', true],
  ['2027-01-10', '2032-01-11', false],
  ['2028-02-29', '2033-02-28', true],
  ['2028-02-29', '2033-03-01', false],
  ['2099-01-01', '2100-12-31', true],
  ['1900-01-01', '2100-12-31', false],
])('reports %s to %s as writable: %s', (start, end, expected) => {
  expect(isWritableRange({ start, end })).toBe(expected);
});
