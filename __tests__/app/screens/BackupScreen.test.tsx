import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '@/constants/backup';
import { createDemoRecords } from '@/dev/data/demo-records';
import { countStoredRecords } from '@/lib/database/backup-repository';
import type { PickedFile } from '@/services/files/file-exchange';
import { showSnackbar } from '@/stores/snackbar-store';
import { parseBackup } from '@/utils/backup/backup-file';

import { buildBackupText } from '../../support/backup-fixture';
import { buildBirthday } from '../../support/builders';
import { buildPickedFile, createFakeFileExchange } from '../../support/fake-output';
import { openTab, pressButton, renderApp } from '../../support/render-app';

const demoRecords = createDemoRecords(2027);

async function openBackup(
  pickedFile: PickedFile | null = null,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const fileExchange = createFakeFileExchange(pickedFile);
  const app = await renderApp({ records: demoRecords, services: { fileExchange }, ...options });
  await openTab('More');
  await pressButton(/^Backup/);
  return { ...app, fileExchange };
}

async function restorePickedFile(confirmLabel = 'Replace') {
  await pressButton('Choose a backup file');
  await pressButton(confirmLabel);
  await screen.findByText('Backup restored');
}

describe('saving a backup', () => {
  it('shares one file on a double tap', async () => {
    const { fileExchange } = await openBackup();
    const button = await screen.findByRole('button', { name: 'Save a backup' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Last backup');

    expect(fileExchange.shareFile).toHaveBeenCalledTimes(1);
  });

  it('shares a dated file with the stored records', async () => {
    const { fileExchange } = await openBackup();

    await pressButton('Save a backup');
    await screen.findByText('Last backup');

    const [{ baseName, text }] = fileExchange.shareFile.mock.calls[0];
    expect(baseName).toBe('yearmark-backup-2027-01-10');
    expect(parseBackup(text)).toMatchObject({ backup: { dayNotes: demoRecords.dayNotes } });
  });

  it('shows when the last backup was made', async () => {
    await openBackup();
    await pressButton('Save a backup');
    expect(await screen.findByText('10 January 2027 at 09:41')).toBeOnTheScreen();
  });

  it('records no backup when sharing fails', async () => {
    const { fileExchange } = await openBackup();
    fileExchange.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Save a backup');

    await screen.findByText(/The backup could not be saved/);
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('writes no file that a restore would refuse', async () => {
    const records = { birthdays: [buildBirthday({ name: 'x'.repeat(500) })] };
    const { fileExchange } = await openBackup(null, { records });

    await pressButton('Save a backup');

    await screen.findByText(/birthdays\[0\]\.name/);
    expect(fileExchange.shareFile).not.toHaveBeenCalled();
  });
});

describe('picking a file', () => {
  it('compares the file with the stored records', async () => {
    await openBackup(buildPickedFile(buildBackupText()));
    await pressButton('Choose a backup file');
    expect(await screen.findByLabelText('Notes: 6 now, 2 in the backup')).toBeOnTheScreen();
  });

  it('changes nothing when the user cancels', async () => {
    const { database } = await openBackup(buildPickedFile(buildBackupText()));
    await pressButton('Choose a backup file');
    await pressButton('Cancel');
    expect(await act(() => countStoredRecords(database))).toMatchObject({ dayNotes: 6 });
  });

  it.each([
    [/incomplete or damaged/, buildPickedFile(buildBackupText().slice(0, 500))],
    [/newer version/, buildPickedFile(buildBackupText({ version: 2 }))],
    [
      /cannot be read as text/,
      buildPickedFile('', { readText: () => Promise.reject(new Error()) }),
    ],
  ])('explains a refusal with %s', async (message, file) => {
    await openBackup(file);
    await pressButton('Choose a backup file');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const file = buildPickedFile('', { byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() });
    await openBackup(file);

    await pressButton('Choose a backup file');

    await screen.findByText(/larger than 100 MB/);
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('deletes the temporary copy', async () => {
    const file = buildPickedFile(buildBackupText());
    await openBackup(file);
    await pressButton('Choose a backup file');
    await screen.findByText('Restore this backup?');
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

describe('restoring', () => {
  const file = buildPickedFile(buildBackupText());

  it('shows the restored records on a screen that was already open', async () => {
    await openBackup(file);
    await restorePickedFile();

    await openTab('Year');

    expect(await screen.findByText('Schengen ✈️')).toBeOnTheScreen();
    expect(screen.queryByText('On call')).toBeNull();
  });

  it('applies the restored settings and stays on the screen', async () => {
    const { services } = await openBackup(file);
    await restorePickedFile();
    await screen.findByText('Last backup');
    expect(services.systemUi.applyTheme).toHaveBeenLastCalledWith('dark', expect.any(String));
  });

  it('asks for permission on a new phone and schedules the reminders', async () => {
    const { services } = await openBackup(file, { scenario: 'first-launch', records: {} });
    await restorePickedFile('Restore');
    await waitFor(async () =>
      expect(await services.reminderScheduler.listPending()).toHaveLength(1),
    );
  });

  it('cancels the reminders of replaced birthdays', async () => {
    const { services } = await openBackup(buildPickedFile(buildBackupText({ birthdays: [] })));
    await waitFor(async () =>
      expect(await services.reminderScheduler.listPending()).not.toEqual([]),
    );

    await restorePickedFile();

    await waitFor(async () => expect(await services.reminderScheduler.listPending()).toEqual([]));
  });

  it('fetches the holidays again', async () => {
    await openBackup(file);
    await restorePickedFile();

    await pressButton('Back');
    await pressButton(/^Holidays/);

    expect(await screen.findByText('Good Friday')).toBeOnTheScreen();
  });

  it('withdraws a pending Undo', async () => {
    await openBackup(file);
    act(() => showSnackbar('Note deleted', jest.fn()));
    await restorePickedFile();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('reports a failed write', async () => {
    const { failOn } = await openBackup(file);
    failOn(/insert into "day_notes"/);

    await pressButton('Choose a backup file');
    await pressButton('Replace');

    expect(await screen.findByText(/your data is unchanged/)).toBeOnTheScreen();
  });
});
