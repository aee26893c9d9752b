import { findNextDate, listRunStarts } from '@/utils/year/upcoming';

import { buildMarkerType, buildMarks } from '../../support/builders';

it('does not count the rest of a run that has begun as upcoming', () => {
  const marker = buildMarkerType();
  const marks = [
    ...buildMarks(marker, '2027-01-08', '2027-01-12'),
    ...buildMarks(marker, '2027-02-01'),
  ];

  expect(findNextDate(listRunStarts([marker], marks), '2027-01-10')?.date).toBe('2027-02-01');
});

it('leaves dots out', () => {
  const marker = buildMarkerType({ style: 'dot' });

  expect(listRunStarts([marker], buildMarks(marker, '2027-01-12'))).toEqual([]);
});
