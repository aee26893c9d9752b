import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDemoRecords } from '@/dev/data/demo-records';
import type { Services } from '@/services/services';

import { createFakePrinter } from '../../support/fake-output';
import { pressButton, renderApp } from '../../support/render-app';

async function openPrint() {
  await pressButton('Print and share');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
}

async function renderPrint(services: Partial<Services> = {}) {
  const printer = createFakePrinter();
  await renderApp({ records: createDemoRecords(2027), services: { printer, ...services } });
  await openPrint();
  return printer;
}

async function sendDocument(buttonName: string, output: jest.Mock) {
  await pressButton(buttonName);
  await waitFor(() => expect(output).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeEnabled());
  return output.mock.calls[0][0];
}

it('prints the legend with the counts', async () => {
  const printer = await renderPrint();
  const { html } = await sendDocument('Print', printer.printDocument);
  expect(html).toMatch(/Vacation<tspan[^>]*> \d+ of 30 days.*Travel<tspan[^>]*> 23 days/s);
});

it('includes notes once they are switched on', async () => {
  const printer = await renderPrint();
  fireEvent.press(screen.getByRole('switch', { name: /Include notes/ }));
  const { html } = await sendDocument('Share PDF', printer.sharePdf);
  expect(html).toContain('ferry');
});

it('leaves notes out again each time that it opens', async () => {
  const printer = await renderPrint();
  fireEvent.press(screen.getByRole('switch', { name: /Include notes/ }));
  await pressButton('Close');
  await openPrint();

  const { html } = await sendDocument('Share PDF', printer.sharePdf);

  expect(html).not.toContain('ferry');
});

it('uses Letter paper in the United States', async () => {
  const printer = await renderPrint({
    getDeviceLocale: () => ({
      languageCodes: ['en'],
      regionCode: 'US',
      weekStart: 0,
      uses24HourClock: false,
    }),
  });
  const { paperSize } = await sendDocument('Print', printer.printDocument);
  expect(paperSize).toEqual({ width: 792, height: 612 });
});

it('prints in the system font when the fonts cannot be read', async () => {
  const printer = await renderPrint();
  printer.readFonts.mockRejectedValue(new Error('ENOENT'));
  const { html } = await sendDocument('Print', printer.printDocument);
  expect(html).not.toContain('@font-face');
});

it('reports a page that could not be created', async () => {
  const printer = await renderPrint();
  printer.sharePdf.mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Share PDF');
  expect(await screen.findByText(/The page could not be created/)).toBeOnTheScreen();
});
