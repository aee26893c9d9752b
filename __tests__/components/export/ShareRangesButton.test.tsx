import { screen, waitFor } from '@testing-library/react-native';

import type { DayMark } from '@/types/markers';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { createFakeFileExchange } from '../../support/fake-output';
import { openTab, pressButton, renderApp } from '../../support/render-app';

const marker = buildMarkerType();

async function shareMarks(dayMarks: DayMark[]) {
  const fileExchange = createFakeFileExchange();
  await renderApp({ records: { markerTypes: [marker], dayMarks }, services: { fileExchange } });
  await openTab('Markers');
  await pressButton(/^Vacation/);
  await pressButton('Share as calendar file');
  return fileExchange;
}

it('shares a file named after the marker, with half days in the title', async () => {
  const [mark] = buildMarks(marker, '2027-08-02');
  const { shareFile } = await shareMarks([{ ...mark, isHalfDay: true }]);
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      baseName: 'Vacation-2027',
      type: 'ics',
      text: expect.stringContaining('SUMMARY:Vacation (half day)'),
    }),
  );
});

it('shares no empty file', async () => {
  const { shareFile } = await shareMarks(buildMarks(marker, '2026-08-02'));
  await screen.findByText(/this marker has no days in 2027/);
  expect(shareFile).not.toHaveBeenCalled();
});
