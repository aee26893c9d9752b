import { screen, waitFor } from '@testing-library/react-native';

import { listMarkerTypes } from '@/lib/database/marker-type-repository';
import { useSelectionStore } from '@/stores/selection-store';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { BAVARIA, openMarkerDetail, pressControl } from '../../support/markers';
import { openTab, pressButton, renderApp } from '../../support/render-app';

const vacation = buildMarkerType();
const mayRecords = {
  markerTypes: [vacation],
  dayMarks: buildMarks(vacation, '2027-05-15', '2027-05-30'),
  holidayCountries: [BAVARIA],
};

describe('statistics', () => {
  it('subtracts holidays once they are excluded', async () => {
    await renderApp({ records: mayRecords });
    await openTab('Markers');
    await screen.findByLabelText('16 days');

    await pressControl('switch', 'Exclude holidays');

    expect(await screen.findByLabelText('14 days')).toBeVisible();
    expect(screen.getByLabelText('8 weekdays')).toBeVisible();
  });

  it('splits a range over New Year between its years', async () => {
    const dayMarks = buildMarks(vacation, '2027-12-27', '2028-01-07');
    await renderApp({ records: { ...mayRecords, dayMarks }, settings: { excludeHolidays: true } });
    await openTab('Markers');
    await screen.findByLabelText('5 weekdays');

    await pressButton('Next year');

    expect(await screen.findByLabelText('4 weekdays')).toBeVisible();
  });

  it('follows the weekend setting', async () => {
    const dayMarks = buildMarks(vacation, '2027-01-17', '2027-01-21');
    await renderApp({ records: { ...mayRecords, dayMarks }, settings: { weekendDays: [5, 6] } });

    await openTab('Markers');

    expect(await screen.findByLabelText('5 weekdays')).toBeVisible();
  });

  it('says by how many days a yearly limit is exceeded', async () => {
    const limit = { kind: 'yearly', dayCount: 10, counting: 'allDays' } as const;
    await renderApp({ records: { ...mayRecords, markerTypes: [{ ...vacation, limit }] } });

    await openTab('Markers');

    expect(await screen.findByLabelText('6 over the limit')).toBeVisible();
  });

  it('counts a half day as 1 in a rolling limit', async () => {
    const limit = { kind: 'rolling', dayCount: 90, windowDayCount: 180 } as const;
    const dayMarks = buildMarks(vacation, '2026-12-31', '2027-01-01').map((mark) => ({
      ...mark,
      isHalfDay: true,
    }));
    await renderApp({ records: { markerTypes: [{ ...vacation, limit }], dayMarks } });

    await openTab('Markers');

    expect(await screen.findByText('2 of 90 days used today')).toBeVisible();
  });
});

describe('detail', () => {
  it('selects a tapped range in the grid', async () => {
    await renderApp({ records: mayRecords });
    await openMarkerDetail('Vacation');

    await pressButton('16 days · 10 weekdays');

    await screen.findByRole('checkbox', { name: 'Vacation', checked: true });
    expect(useSelectionStore.getState().selection).toEqual({
      start: '2027-05-15',
      end: '2027-05-30',
    });
  });

  it('shows no planning for a marker without a limit', async () => {
    await renderApp({ records: mayRecords });

    await openMarkerDetail('Vacation');

    expect(screen.queryByText(/limit|left|planned|long breaks/i)).toBeNull();
  });
});

describe('order', () => {
  it.each([
    ['Move C up', 'ACB', 'Move B down'],
    ['Move A down', 'BAC', 'Move B up'],
    ['Move C to the top', 'CAB', 'Move C up'],
  ])('stores the order after "%s"', async (button, expectedOrder, disabledButton) => {
    const markerTypes = [...'ABC'].map((name, sortOrder) => buildMarkerType({ name, sortOrder }));
    const { database } = await renderApp({ records: { markerTypes } });
    await openTab('Markers');
    await pressButton('Reorder markers');

    await pressButton(button);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: disabledButton })).toBeDisabled(),
    );
    expect((await listMarkerTypes(database)).map(({ name }) => name).join('')).toBe(expectedOrder);
  });
});
