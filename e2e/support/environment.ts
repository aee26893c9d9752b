import { existsSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8091);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8092);

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}
