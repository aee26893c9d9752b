import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteMarkerType } from '@/lib/database/marker-type-repository';
import { openQuickLook, useViewStore } from '@/stores/view-store';

import { buildMarkerType, buildMarks } from '../../support/builders';
import { BAVARIA, listAllMarks, pressControl, selectDays } from '../../support/markers';
import { pressButton, renderApp } from '../../support/render-app';

const vacation = buildMarkerType();
const travel = buildMarkerType({ name: 'Travel', sortOrder: 1 });
const limitedVacation = {
  ...vacation,
  limit: { kind: 'yearly', dayCount: 5, counting: 'workingDays' },
} as const;
const vacationMarks = buildMarks(vacation, '2027-08-02', '2027-08-04');
const travelMarks = buildMarks(travel, '2027-08-04', '2027-08-05');
const records = { markerTypes: [vacation, travel], dayMarks: [...vacationMarks, ...travelMarks] };

describe('palette', () => {
  it('checks only the marker that every selected day has', async () => {
    await renderApp({ records });

    await selectDays('2027-08-03', '2027-08-04');

    expect(await screen.findByRole('checkbox', { name: 'Vacation', checked: true })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Travel' })).not.toBeChecked();
  });

  it('toggles twice on a double tap', async () => {
    const { database } = await renderApp({ records: { markerTypes: [vacation] } });
    await selectDays('2027-08-02', '2027-08-06');
    const chip = await screen.findByRole('checkbox', { name: 'Vacation' });

    fireEvent.press(chip);
    fireEvent.press(chip);

    await screen.findByText('Removed Vacation from 5 days.');
    expect(await listAllMarks(database)).toEqual([]);
  });

  it('brings removed marks back on Undo', async () => {
    const { database } = await renderApp({ records: { ...records, dayMarks: vacationMarks } });
    await selectDays('2027-08-02', '2027-08-04');
    await pressControl('checkbox', 'Vacation');

    await pressButton('Undo');

    await screen.findByRole('checkbox', { name: 'Vacation', checked: true });
    expect(await listAllMarks(database)).toEqual(vacationMarks);
  });

  it('undoes only the remaining markers after one was deleted', async () => {
    const { database } = await renderApp({ records });
    await selectDays('2027-08-01', '2027-08-31');
    await pressButton('Clear');
    await pressButton('All markers');
    await screen.findByText('Removed all markers from 4 days.');
    await deleteMarkerType(database, vacation.id);

    await pressButton('Undo');

    await screen.findByRole('button', { name: 'Clear' });
    expect(await listAllMarks(database)).toEqual(travelMarks);
  });

  it('clears only the chosen marker', async () => {
    const { database } = await renderApp({ records });
    await selectDays('2027-08-01', '2027-08-31');
    await pressButton('Clear');

    await pressButton('Travel');

    await screen.findByText('Removed Travel from 2 days.');
    expect(await listAllMarks(database)).toEqual(vacationMarks);
  });

  it('offers no marker for a range of more than five years', async () => {
    await renderApp({ records });

    await selectDays('1900-01-01', '2100-12-31');

    expect(await screen.findByText('Select 5 years or less to mark days.')).toBeVisible();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('reports a failed write and leaves the chip unchecked', async () => {
    const { failOn } = await renderApp({ records });
    await selectDays('2027-09-01');
    failOn(/insert into "day_marks"/);

    await pressControl('checkbox', 'Vacation');

    await screen.findByText(/could not be saved/);
    expect(screen.getByRole('checkbox', { name: 'Vacation' })).not.toBeChecked();
  });

  it('marks days beyond a yearly limit and says so', async () => {
    await renderApp({ records: { markerTypes: [limitedVacation], holidayCountries: [BAVARIA] } });
    await selectDays('2027-05-15', '2027-05-30');
    await screen.findByText('16 days · 8 working days');

    await pressControl('checkbox', 'Vacation');

    expect(
      await screen.findByText(
        'Marked 16 days as Vacation. That is 3 days over the limit for 2027.',
      ),
    ).toBeVisible();
  });

  it('counts weekdays while no marker counts working days', async () => {
    await renderApp({ records: { ...records, holidayCountries: [BAVARIA] } });

    await selectDays('2027-05-15', '2027-05-30');

    expect(await screen.findByText('16 days · 10 weekdays')).toBeVisible();
  });
});

describe('legend', () => {
  it('shows used and allowed days for a marker with a yearly limit', async () => {
    await renderApp({ records: { ...records, markerTypes: [limitedVacation, travel] } });

    expect(
      await screen.findByRole('checkbox', { name: 'Vacation, 3 of 5 days used' }),
    ).toHaveTextContent(/3\/5/);
  });

  it('highlights the tapped marker', async () => {
    await renderApp({ records });

    await pressControl('checkbox', 'Travel, 2 days');

    expect(useViewStore.getState().highlightedMarkerId).toBe(travel.id);
  });
});

describe('Quick look', () => {
  it('switches a mark to a half day', async () => {
    const { database } = await renderApp({ records });
    await act(async () => openQuickLook('2027-08-02'));

    await pressControl('switch', 'Vacation, half day');

    await screen.findByText('Vacation is now a half day.');
    expect((await listAllMarks(database)).filter(({ isHalfDay }) => isHalfDay)).toEqual([
      { ...vacationMarks[0], isHalfDay: true },
    ]);
  });

  it('removes one marker and keeps the other', async () => {
    await renderApp({ records });
    await act(async () => openQuickLook('2027-08-04'));

    await pressButton('Remove Travel');

    await screen.findByText('Removed Travel from 1 day.');
    expect(screen.queryByRole('button', { name: 'Remove Travel' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Remove Vacation' })).toBeOnTheScreen();
  });
});
