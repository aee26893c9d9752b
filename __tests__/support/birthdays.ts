import { fireEventAsync, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './render-app';

export async function openBirthdays() {
  await openTab('More');
  await pressButton(/^Birthdays/);
  await screen.findByRole('button', { name: 'Add from contacts' });
}

export async function chooseOption(title: string, option: string) {
  await pressButton(new RegExp(`^${title}`));
  await fireEventAsync.press(await screen.findByRole('radio', { name: option }));
}
