import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeScreenReader } from '@/dev/stand-ins/fake-feedback';
import { selectRange } from '@/stores/selection-store';
import { showWeek } from '@/stores/view-store';

import { buildBirthday, buildMarkerType, buildMarks, buildNote } from '../../support/builders';
import { openTab, pressButton } from '../../support/render-app';
import { findEvent, renderWeek, waitForFrames } from '../../support/week';

function listMountedPages() {
  return screen
    .getAllByTestId(/^week-page-/, { includeHiddenElements: true })
    .map(({ props }) => props.testID.replace('week-page-', ''));
}

it('shows the title and number of the current week', async () => {
  await renderWeek();

  expect(await screen.findByRole('heading', { name: '10 – 16 May' })).toBeVisible();
  expect(screen.getByText('Week 19')).toBeVisible();
});

it('shows the year of a week in another year', async () => {
  await renderWeek();

  act(() => showWeek('2031-06-04'));
  await waitForFrames();

  expect(await screen.findByRole('heading', { name: '2 – 8 June 2031' })).toBeVisible();
});

describe('after a jump to another week', () => {
  const expectedDates = ['2031-05-05', '2031-05-12', '2031-05-19'];

  async function jumpToWeek() {
    const { calendarSource } = await renderWeek();
    await findEvent('Dentist');
    calendarSource.listEvents.mockClear();
    act(() => showWeek('2031-05-12'));
    await waitForFrames();
    await findEvent('Dentist');
    return calendarSource;
  }

  it('mounts only that week and the adjacent ones', async () => {
    await jumpToWeek();

    expect(listMountedPages()).toEqual(expectedDates);
  });

  it('queries only that week and the adjacent ones', async () => {
    const { listEvents } = await jumpToWeek();

    const queriedDates = listEvents.mock.calls.map(([, range]) => range.start);
    expect(new Set(queriedDates)).toEqual(new Set(expectedDates));
  });
});

it('draws the current-time line on the current week alone', async () => {
  await renderWeek();

  expect(screen.getAllByTestId('current-time-line', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

it('reuses the events of the visible year', async () => {
  const { calendarSource } = await renderWeek();

  await findEvent('Dentist');

  const queriedDates = calendarSource.listEvents.mock.calls.map(([, range]) => range.start);
  expect(queriedDates).not.toContain('2027-05-10');
});

it('does not follow the selection while another tab is open', async () => {
  await renderWeek();
  await openTab('Year');
  await waitForFrames();

  await act(async () => selectRange({ start: '2027-09-01', end: '2027-09-01' }));

  expect(listMountedPages()).toContain('2027-05-10');
});

it('pages with buttons under a screen reader', async () => {
  await renderWeek({ services: { screenReader: createFakeScreenReader(true) } });

  await pressButton('Next week');
  await waitForFrames();

  expect(await screen.findByRole('heading', { name: '17 – 23 May' })).toBeVisible();
});

it('keeps its week when the week start changes', async () => {
  await renderWeek();
  await openTab('More');
  await waitForFrames();
  await pressButton(/^Settings/);
  await pressButton(/^Week starts on/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Sunday' }));
  await waitForFrames();

  await openTab('Week');
  await waitForFrames();

  expect(await screen.findByRole('heading', { name: '9 – 15 May' })).toBeVisible();
  expect(listMountedPages()).toEqual(['2027-05-02', '2027-05-09', '2027-05-16']);
});

it('names the markers and the note in a day header', async () => {
  const marker = buildMarkerType();

  await renderWeek({
    records: {
      markerTypes: [marker],
      dayMarks: buildMarks(marker, '2027-05-11'),
      dayNotes: [buildNote('2027-05-11', 'Pack')],
    },
  });

  expect(
    await screen.findByRole('button', { name: /11 May, Vacation, has a note$/ }),
  ).toBeVisible();
});

it('opens Quick look from a day header', async () => {
  await renderWeek();

  await pressButton(/^Tuesday,? 11 May/);

  expect(
    await screen.findByRole('button', { name: 'Budget call, 10:00 – 11:30, Work' }),
  ).toBeOnTheScreen();
});

it('shows birthdays and holidays in the all-day strip', async () => {
  const holiday = { id: '1', name: 'Company day', date: '2027-05-10', repeatsYearly: false };

  await renderWeek({ records: { birthdays: [buildBirthday()], customHolidays: [holiday] } });

  expect(await findEvent('Mara turns 35')).toBeOnTheScreen();
  expect(await findEvent('Company day')).toBeOnTheScreen();
});

it('opens the details of an event', async () => {
  await renderWeek();

  fireEvent.press(await findEvent('Dentist'));

  expect(await screen.findByRole('heading', { name: 'Dentist' })).toBeVisible();
  for (const text of ['08:30 – 09:30', 'Personal', /Lindenstraße/, 'Check-up and cleaning.']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it.each([
  ['read-only', /^None of your calendars accepts new events/],
  ['permission-denied', 'Allow calendar access to add events.'],
] as const)('explains the disabled plus button in the %s scenario', async (scenario, tooltip) => {
  await renderWeek({ scenario });

  await pressButton('New event');

  expect(await screen.findByText(tooltip)).toBeVisible();
});
