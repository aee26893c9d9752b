import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeContactSource } from '@/dev/stand-ins/fake-contact-source';
import { listBirthdays } from '@/lib/database/birthday-repository';

import { chooseOption, openBirthdays } from '../../support/birthdays';
import { buildBirthday } from '../../support/builders';
import { pressButton, renderApp } from '../../support/render-app';
import { createStandInOptions } from '../../support/test-services';

async function openImport(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await openBirthdays();
  await pressButton('Add from contacts');
  return app;
}

describe('the contact import', () => {
  it('does not ask for permission before it is opened', async () => {
    const { services } = await renderApp();

    await openBirthdays();

    expect(await services.contactSource.getPermission()).toMatchObject({ granted: false });
  });

  it('marks a person who is already stored', async () => {
    await openImport({ records: { birthdays: [buildBirthday()] } });

    expect(await screen.findByText('12 May 1992 · Already added')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Mara/ })).toBeNull();
  });

  it('adds the selected contacts with the chosen reminder', async () => {
    const { database } = await openImport();
    await pressButton('Select none');
    fireEvent.press(screen.getByRole('checkbox', { name: /Ben Okafor/ }));
    await chooseOption('Reminder', '1 day before');

    await pressButton('Add 1 birthday');

    await screen.findByText('1 birthday added');
    expect(await listBirthdays(database)).toMatchObject([
      { name: 'Ben Okafor', month: 12, day: 31, birthYear: null, reminder: '1d' },
    ]);
  });

  it('adds each contact once after a double tap', async () => {
    const { database } = await openImport();
    const button = await screen.findByRole('button', { name: 'Add 6 birthdays' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('6 birthdays added');
    await screen.findByText('Coming up');
    expect(await listBirthdays(database)).toHaveLength(6);
  });

  it('counts the contacts that it leaves out', async () => {
    await openImport();

    expect(await screen.findByText(/^1 contact is left out/)).toBeOnTheScreen();
  });

  it('offers the system settings when permission is denied', async () => {
    const { services } = await openImport({ scenario: 'permission-denied' });

    await pressButton('Open settings');

    expect(services.systemUi.openSettings).toHaveBeenCalled();
  });

  it('lists the contacts that are shared after limited access is extended', async () => {
    await openImport({ scenario: 'read-only' });

    await pressButton('Share more contacts');

    expect(await screen.findByText('6 new birthdays')).toBeOnTheScreen();
  });

  it('says when no contact has a birthday', async () => {
    const contactSource = createFakeContactSource(createStandInOptions());
    jest.spyOn(contactSource, 'listBirthdays').mockResolvedValue([]);

    await openImport({ services: { contactSource } });

    expect(await screen.findByText(/^None of your contacts/)).toBeOnTheScreen();
  });

  it('reads the contacts again after a failure', async () => {
    const contactSource = createFakeContactSource(createStandInOptions());
    jest.spyOn(contactSource, 'listBirthdays').mockRejectedValueOnce(new Error('Provider died'));
    await openImport({ services: { contactSource } });

    await pressButton('Try again');

    expect(await screen.findByText('6 new birthdays')).toBeOnTheScreen();
  });
});
