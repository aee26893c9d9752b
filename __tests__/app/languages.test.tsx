import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakeReminderScheduler } from '@/dev/stand-ins/fake-reminder-scheduler';

import { buildBirthday } from '../support/builders';
import { createFakePrinter } from '../support/fake-output';
import { createHolidaySpy } from '../support/holiday-screen';
import { buildHolidayCountry } from '../support/holidays';
import { openTab, pressButton, renderApp } from '../support/render-app';
import { createStandInOptions } from '../support/test-services';

function createLocaleService(languageCodes: string[]) {
  return {
    getDeviceLocale: () => ({
      languageCodes,
      regionCode: 'DE',
      weekStart: 1,
      uses24HourClock: true,
    }),
  };
}

/** Starts from an app in English. */
async function switchLanguage(languageName: string) {
  await openTab('More');
  await pressButton(/Settings/);
  await pressButton(/^Language/);
  await fireEventAsync.press(await screen.findByRole('radio', { name: languageName }));
}

it.each([
  [['de'], 'Jahr'],
  [['es'], 'Año'],
  [['fr'], 'Année'],
  [['it'], 'Anno'],
  [['ja', 'fr'], 'Année'],
  [['ja'], 'Year'],
])('with the device languages %j names the first tab "%s"', async (languageCodes, name) => {
  await renderApp({ services: createLocaleService(languageCodes) });

  expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
});

it('prefers the stored language to the device language', async () => {
  await renderApp({ services: createLocaleService(['de']), settings: { language: 'it' } });

  expect(await screen.findByRole('tab', { name: 'Anno' })).toBeOnTheScreen();
});

it('switches texts and dates without leaving Settings', async () => {
  await renderApp();

  await switchLanguage('Deutsch');

  expect(await screen.findByRole('button', { name: /Wochenbeginn/ })).toHaveTextContent(/Montag/);
  expect(screen.getByRole('tab', { name: 'Jahr' })).toBeOnTheScreen();
});

it('reschedules a pending reminder in the new language', async () => {
  const reminderScheduler = createFakeReminderScheduler(createStandInOptions());
  const schedule = jest.spyOn(reminderScheduler, 'schedule');
  const birthdays = [buildBirthday({ reminder: '7d' })];
  await renderApp({ records: { birthdays }, services: { reminderScheduler } });
  await waitFor(() => expect(schedule).toHaveBeenCalled());

  await switchLanguage('Español');

  await waitFor(() =>
    expect(schedule).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Cumpleaños de Mara',
        body: 'En una semana, el 12 de mayo',
      }),
    ),
  );
});

it('renames the notification channel in the new language', async () => {
  const reminderScheduler = createFakeReminderScheduler(createStandInOptions());
  const prepareChannel = jest.spyOn(reminderScheduler, 'prepareChannel');
  const birthdays = [buildBirthday({ reminder: '7d' })];
  await renderApp({ records: { birthdays }, services: { reminderScheduler } });

  await switchLanguage('Español');

  await waitFor(() =>
    expect(prepareChannel).toHaveBeenLastCalledWith('Recordatorios de cumpleaños'),
  );
});

it('requests the holidays again in the new language', async () => {
  const holidaySource = createHolidaySpy();
  const holidayCountries = [buildHolidayCountry()];
  const listRequests = () => holidaySource.listHolidays.mock.calls.map(([request]) => request);
  await renderApp({ records: { holidayCountries }, services: { holidaySource } });
  await waitFor(() => expect(listRequests()[0]).toMatchObject({ language: 'en' }));

  await switchLanguage('Français');

  await waitFor(() =>
    expect(listRequests()).toContainEqual(expect.objectContaining({ year: 2027, language: 'fr' })),
  );
});

it('writes the PDF in the language of the app', async () => {
  const printer = createFakePrinter();
  await renderApp({ services: { printer }, settings: { language: 'it' } });
  await pressButton('Stampa e condividi');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Condividi PDF' })).toBeEnabled());

  await pressButton('Condividi PDF');

  await waitFor(() => expect(printer.sharePdf).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Condividi PDF' })).toBeEnabled());
  expect(printer.sharePdf.mock.calls[0][0].html).toMatch(/<html lang="it.*gennaio.*dicembre/is);
});
