import { toFileBaseName } from '@/utils/export/file-name';

it.each([
  ['Vacation 2027', 'Vacation-2027'],
  ['Ferien für Zoë 2027', 'Ferien-für-Zoë-2027'],
  ['../a/b 100% #1? 2027', 'a-b-100-1-2027'],
  ['<"\n"> 2027', '2027'],
])('turns %j into %j', (text, expected) => {
  expect(toFileBaseName(text)).toBe(expected);
});
