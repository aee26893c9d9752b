import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createLargeRecords } from '@/dev/data/large-records';
import type { Scenario } from '@/dev/scenarios';
import { createFakeReminderScheduler } from '@/dev/stand-ins/fake-reminder-scheduler';
import type { Birthday } from '@/types/birthdays';

import { openBirthdays } from '../../support/birthdays';
import { buildBirthday } from '../../support/builders';
import { pressButton, renderApp, returnToForeground } from '../../support/render-app';
import { createStandInOptions } from '../../support/test-services';

const mara = buildBirthday({ reminder: '7d' });

function setUpScheduler(scenario: Scenario = 'demo') {
  const options = createStandInOptions(scenario);
  const scheduler = createFakeReminderScheduler(options);
  return {
    scheduler,
    memory: options.memory,
    launchApp: (birthdays: readonly Birthday[] = [mara]) =>
      renderApp({ records: { birthdays }, services: { reminderScheduler: scheduler } }),
    waitForPendingCount: (count: number) =>
      waitFor(async () => expect(await scheduler.listPending()).toHaveLength(count)),
  };
}

async function findQuickLookText(text: string) {
  return within(await screen.findByTestId('quick-look')).findByText(text);
}

describe('reminder reconciliation', () => {
  it('makes no scheduling call on a foreground with 500 unchanged birthdays', async () => {
    const { scheduler, launchApp, waitForPendingCount } = setUpScheduler();
    await launchApp(createLargeRecords(2027).birthdays);
    await waitForPendingCount(60);
    const schedule = jest.spyOn(scheduler, 'schedule');
    const cancel = jest.spyOn(scheduler, 'cancel');
    const listPending = jest.spyOn(scheduler, 'listPending');

    // Reconciliations are serialized, so the second one starts after the first has finished.
    await returnToForeground();
    await returnToForeground();

    await waitFor(() => expect(listPending.mock.calls.length).toBeGreaterThanOrEqual(2));
    expect(schedule).not.toHaveBeenCalled();
    expect(cancel).not.toHaveBeenCalled();
  });

  it('schedules on foreground once permission is granted in the system settings', async () => {
    const { memory, launchApp, waitForPendingCount } = setUpScheduler('permission-denied');
    await launchApp();
    memory.write('notificationPermission', { granted: true, canAskAgain: true });

    await returnToForeground();

    await waitForPendingCount(1);
  });

  it('offers the prompt for restored reminders, and schedules them on a grant', async () => {
    const { launchApp, waitForPendingCount } = setUpScheduler('first-launch');
    await launchApp();
    await openBirthdays();

    await pressButton('Allow');

    await waitForPendingCount(1);
  });

  it('clears the failure notice after a successful retry', async () => {
    const { scheduler, launchApp } = setUpScheduler();
    const schedule = jest.spyOn(scheduler, 'schedule').mockRejectedValue(new Error('No alarms'));
    await launchApp();
    await openBirthdays();
    await screen.findByText(/some reminders could not be set/);
    schedule.mockRestore();

    await pressButton('Try again');

    await waitFor(() => expect(screen.queryByText(/could not be set/)).toBeNull());
  });
});

describe('a notification tap', () => {
  it('opens Quick look from a cold start', async () => {
    const { memory, launchApp } = setUpScheduler();
    memory.write('tappedBirthdayId', mara.id);

    await launchApp();

    expect(await findQuickLookText('Mara turns 35')).toBeOnTheScreen();
  });

  it('closes a form without changes and opens Quick look', async () => {
    const { scheduler, launchApp } = setUpScheduler();
    await launchApp();
    await openBirthdays();
    await pressButton('New birthday');
    await screen.findByLabelText('Name');

    await act(async () => scheduler.tapNotification(mara.id));

    expect(await findQuickLookText('Mara turns 35')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('is deferred until a form with a draft is closed', async () => {
    const { scheduler, launchApp } = setUpScheduler();
    await launchApp();
    await openBirthdays();
    await pressButton('New birthday');
    const nameInput = await screen.findByLabelText('Name');
    await act(async () => fireEvent.changeText(nameInput, 'Noor'));

    await act(async () => scheduler.tapNotification(mara.id));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
    expect(screen.queryByTestId('quick-look', { includeHiddenElements: true })).toBeNull();
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(await findQuickLookText('Mara turns 35')).toBeOnTheScreen();
  });

  it('does nothing for a deleted birthday', async () => {
    const { scheduler, launchApp, waitForPendingCount } = setUpScheduler();
    await launchApp();
    await waitForPendingCount(1);

    await act(async () => scheduler.tapNotification('deleted'));

    expect(screen.queryByTestId('quick-look', { includeHiddenElements: true })).toBeNull();
  });
});
