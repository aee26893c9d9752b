import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';

/** The development client adds it, and strips it from a release build. */
const DEVELOPMENT_KEY = 'NSLocalNetworkUsageDescription';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  }).toString(),
);
const usageDescriptions = Object.fromEntries(
  Object.entries(config._internal.modResults.ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_KEY,
  ),
);

const readNativeTexts = (language: string) =>
  JSON.parse(readFileSync(config.locales[language], 'utf8'));

it('has the texts of Info.plist in English', () => {
  expect(readNativeTexts('en').ios).toEqual(usageDescriptions);
});

// Expo copies top-level keys into Android's resources, and writes iOS values without escaping.
it.each(LANGUAGES)('has every usage description in %s, for iOS only', (language) => {
  const expectedTexts = Object.fromEntries(
    Object.keys(usageDescriptions).map((key) => [key, expect.stringMatching(/^[^"\\]+$/)]),
  );

  expect(readNativeTexts(language)).toEqual({ ios: expectedTexts });
});
