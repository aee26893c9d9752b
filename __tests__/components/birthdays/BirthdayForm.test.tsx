import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listBirthdays } from '@/lib/database/birthday-repository';

import { chooseOption, openBirthdays } from '../../support/birthdays';
import { buildBirthday } from '../../support/builders';
import { typeText, pressButton, renderApp } from '../../support/render-app';

async function startNewBirthday(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await openBirthdays();
  await pressButton('Add a birthday');
  await typeText('Name', 'Noor');
  await typeText('Day', '31');
  return app;
}

describe('the birthday form', () => {
  it('adds a birthday to the list with its age and countdown', async () => {
    await startNewBirthday();
    await typeText('Year', '1990');

    await pressButton('Save');

    expect(await screen.findByText('Turns 37 · in 21 days')).toBeOnTheScreen();
  });

  it('updates the edited birthday', async () => {
    const birthday = buildBirthday();
    const { database } = await renderApp({ records: { birthdays: [birthday] } });
    await openBirthdays();
    await pressButton(/^Mara, /);
    await typeText('Year', '');

    await pressButton('Save');

    await screen.findByText('In 4 months');
    expect(await listBirthdays(database)).toEqual([{ ...birthday, birthYear: null }]);
  });

  it('reports the day when the month changes to a shorter one', async () => {
    await startNewBirthday();

    await chooseOption('Month', 'April');

    expect(await screen.findByText('This month does not have that day.')).toBeOnTheScreen();
  });

  it('warns about 29 February of a common year', async () => {
    await startNewBirthday();
    await chooseOption('Month', 'February');
    await typeText('Day', '29');

    await typeText('Year', '1990');

    expect(await screen.findByText(/^1990 had no 29 February/)).toBeOnTheScreen();
  });

  it('keeps the draft when the save fails', async () => {
    const { failOn } = await startNewBirthday();
    failOn(/insert into "birthdays"/);

    await pressButton('Save');

    await screen.findByText(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  it('restores a deleted birthday and its reminder with Undo', async () => {
    const birthdays = [buildBirthday({ reminder: '1d' })];
    const { services } = await renderApp({ records: { birthdays } });
    await openBirthdays();
    await pressButton(/^Mara, /);
    await pressButton('Delete birthday');
    await screen.findByText('No birthdays yet');

    await pressButton('Undo');

    await screen.findByRole('button', { name: /^Mara, / });
    await waitFor(async () =>
      expect(await services.reminderScheduler.listPending()).toHaveLength(1),
    );
  });

  it('asks for permission only when a reminder is chosen', async () => {
    const { services } = await startNewBirthday({ scenario: 'first-launch' });
    expect(await services.reminderScheduler.getPermission()).toMatchObject({ granted: false });

    await chooseOption('Reminder', '7 days before');

    expect(await screen.findByText('Next reminder on 24 January 2027 at 09:00.')).toBeOnTheScreen();
  });

  it('resets and disables the reminder field when permission is denied', async () => {
    await startNewBirthday({ scenario: 'permission-denied' });

    await chooseOption('Reminder', 'Same day');

    expect(await screen.findByRole('button', { name: 'None' })).toBeDisabled();
  });

  it('offers the system settings when permission is denied', async () => {
    const { services } = await startNewBirthday({ scenario: 'permission-denied' });
    await chooseOption('Reminder', 'Same day');

    await pressButton('Settings');

    expect(services.systemUi.openSettings).toHaveBeenCalled();
  });

  it('keeps the birthday and shows the failure when scheduling fails', async () => {
    await startNewBirthday({ scenario: 'service-errors' });
    await chooseOption('Reminder', 'Same day');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText(/some reminders could not be set/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Noor, / })).toBeOnTheScreen();
  });
});
