import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GridLabels } from '@/components/year/GridLabels';
import { GridPaths } from '@/components/year/GridPaths';
import { createDemoRecords } from '@/dev/data/demo-records';
import { createFakeScreenReader } from '@/dev/stand-ins/fake-feedback';
import { toLocalTime } from '@/utils/dates/iso-date';

import { pickDateTime } from '../../support/TestDateTimePicker';
import { buildMarkerType, buildMarks, buildNote } from '../../support/builders';
import { dragOverDays, swipeGrid, tapDay } from '../../support/grid-gestures';
import { pressButton, renderApp, returnToForeground } from '../../support/render-app';

const getSelectionTitle = () => screen.getByTestId('selection-title');
const findYearTitle = (year) => screen.findByRole('button', { name: `${year}, choose a year` });

describe('selection', () => {
  it('selects a tapped day', async () => {
    await renderApp();

    await tapDay('05-12');

    expect(getSelectionTitle()).toHaveTextContent(/12 May/);
  });

  it('deselects on a second tap', async () => {
    await renderApp();
    await tapDay('05-12');

    await tapDay('05-12');

    expect(screen.queryByTestId('selection')).toBeNull();
  });

  it("deselects on Android's back button", async () => {
    const { services } = await renderApp();
    await tapDay('05-12');

    await act(async () => services.systemUi.interceptBackButton.mock.lastCall[0]());

    expect(screen.queryByTestId('selection')).toBeNull();
  });

  it('cannot select 30 February', async () => {
    await renderApp();

    await tapDay('02-30');

    expect(screen.queryByTestId('selection')).toBeNull();
  });

  it('selects a range that is dragged upwards', async () => {
    await renderApp();

    await dragOverDays('08-08', '08-07', '08-04');

    expect(getSelectionTitle()).toHaveTextContent(/4 – 8 August/);
  });

  it('selects across months when a drag starts on the selected day', async () => {
    await renderApp();
    await tapDay('03-10');

    await dragOverDays('03-10', '04-10');

    expect(getSelectionTitle()).toHaveTextContent(/10 Mar – 10 Apr/);
  });

  it('plays one haptic tick per dragged day', async () => {
    const haptics = { playSelection: jest.fn(), playImpact: jest.fn() };
    await renderApp({ services: { haptics } });

    await dragOverDays('08-04', '08-05', '08-05', '08-06');

    expect(haptics.playSelection).toHaveBeenCalledTimes(2);
  });

  it('selects a range across New Year with the pickers', async () => {
    await renderApp();
    await tapDay('12-27');
    fireEvent.press(getSelectionTitle());

    await pressButton(/^End, /);
    pickDateTime(toLocalTime('2028-01-07', 12));
    await pressButton('Done');

    expect(await screen.findByText('27 Dec 2027 – 7 Jan 2028')).toBeOnTheScreen();
  });
});

describe('changing the year', () => {
  it('shows the previous year after a swipe to the right', async () => {
    await renderApp();

    await swipeGrid(150);

    expect(await findYearTitle(2026)).toBeOnTheScreen();
  });

  it('stays on the year after a short, slow swipe', async () => {
    await renderApp();

    await swipeGrid(-30);

    expect(await findYearTitle(2027)).toBeOnTheScreen();
  });

  it('stops at 2100', async () => {
    await renderApp({ today: '2100-06-01' });

    await swipeGrid(-150);

    expect(await findYearTitle(2100)).toBeOnTheScreen();
  });

  it('shows the year chosen in the picker', async () => {
    await renderApp();
    fireEvent.press(await findYearTitle(2027));

    fireEvent.press(screen.getByRole('radio', { name: '2031' }));

    expect(await findYearTitle(2031)).toBeOnTheScreen();
  });

  it('returns to the current year on Today', async () => {
    await renderApp();
    await swipeGrid(-150);

    await pressButton('Today');

    expect(await findYearTitle(2027)).toBeOnTheScreen();
  });

  it("returns to the selection's year when it is marked", async () => {
    await renderApp({ records: { markerTypes: [buildMarkerType()] } });
    await tapDay('10-20');
    await swipeGrid(-150);

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Vacation' }));
    await screen.findByText('Undo');

    expect(await findYearTitle(2027)).toBeOnTheScreen();
  });

  it('rolls today over on foreground', async () => {
    let today = '2027-12-31';
    await renderApp({ services: { getCurrentTime: () => toLocalTime(today, 9) } });

    today = '2028-01-01';
    await returnToForeground();

    expect(await screen.findByText(/^Today, Saturday,? 1 January/)).toBeOnTheScreen();
  });
});

it('marks the week that the split view shows', async () => {
  await renderApp({ windowSize: { width: 1194, height: 834 } });

  await tapDay('05-12');

  expect(screen.getByTestId('visible-week')).toHaveStyle({ left: 120, top: 180, height: 140 });
});

describe('with a screen reader', () => {
  const services = { screenReader: createFakeScreenReader(true) };

  it('labels a day with everything on it', async () => {
    const marker = buildMarkerType();
    const records = {
      markerTypes: [marker],
      dayMarks: buildMarks(marker, '2027-03-09'),
      dayNotes: [buildNote('2027-03-09', 'Dentist')],
    };

    await renderApp({ records, services });

    expect(
      await screen.findByLabelText(/^Tuesday,? 9 March, Vacation, \d events?, has a note$/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['accessibilityTap', undefined],
    ['accessibilityAction', { nativeEvent: { actionName: 'activate' } }],
  ])('selects a day on %s', async (eventName, event) => {
    await renderApp({ services });

    fireEvent(await screen.findByLabelText(/^Tuesday,? 9 March/), eventName, event);

    await waitFor(() => expect(getSelectionTitle()).toHaveTextContent(/9 Mar/));
  });
});

describe('rendering cost of the demo year', () => {
  const getVisiblePage = () => screen.getByTestId('year-grid');

  async function renderDemoYear() {
    await renderApp({ records: createDemoRecords(2027) });
    await screen.findByText(/^Next: /);
    await waitFor(() => {
      const { layers } = getVisiblePage().findByType(GridPaths).props;
      const { columns } = getVisiblePage().findByType(GridLabels).props;
      expect(layers.some(({ key }) => key.startsWith('heat'))).toBe(true);
      expect(columns[0].spans[0].tone).toMatch(/^holiday/);
    });
  }

  it('has at most 80 host views', async () => {
    await renderDemoYear();

    const hostElements = getVisiblePage().findAll((node) => typeof node.type === 'string');

    // A span nested in a text is drawn by that text and has no view.
    const spanCount = getVisiblePage()
      .findByType(GridLabels)
      .props.columns.flatMap(({ spans }) => spans.filter(({ tone }) => tone !== 'plain')).length;
    expect(hostElements.length - spanCount).toBeLessThanOrEqual(80);
  });

  it.each([
    ['selecting', () => tapDay('05-12')],
    ['dragging', () => dragOverDays('09-20', '09-21', '09-26')],
  ])('re-renders neither the paths nor the labels while %s', async (_name, performGesture) => {
    await renderDemoYear();
    const pathProps = getVisiblePage().findByType(GridPaths).props;
    const labelProps = getVisiblePage().findByType(GridLabels).props;

    await performGesture();

    expect(screen.getByTestId('selection')).toBeOnTheScreen();
    expect(getVisiblePage().findByType(GridPaths).props).toBe(pathProps);
    expect(getVisiblePage().findByType(GridLabels).props).toBe(labelProps);
  });
});
