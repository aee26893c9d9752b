import { foldText } from '@/utils/search/fold-text';

it.each([
  ['DENTIST', 'dentist'],
  ['Österreich', 'osterreich'],
  ['O\u0308sterreich', 'osterreich'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['Tromsø Ærø', 'tromso aero'],
  ['Łódź', 'lodz'],
  ['İzmir Diyarbakır', 'izmir diyarbakir'],
  ['Côte d’Ivoire', "cote d'ivoire"],
  ['ΟΔΌΣ οδός', 'οδοσ οδοσ'],
  ['東京 🎂', '東京 🎂'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
