import type { Connectivity } from '@/services/connectivity';
import type { SystemUi } from '@/services/system-ui';
import { showSnackbar } from '@/stores/snackbar-store';
import type { IsoDate } from '@/types/dates';
import type { DeviceLocale } from '@/types/settings';
import { toLocalTime } from '@/utils/dates/iso-date';

import type { DeviceMemory } from '../scenarios';

const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'MX', 'BR', 'JP', 'IN', 'IL'];

/** With `today`, the clock starts at 09:41 on that day and runs from there. */
export function createBrowserClock(today: IsoDate | null): () => Date {
  const offset = today ? toLocalTime(today, 9, 41).getTime() - Date.now() : 0;
  return () => new Date(Date.now() + offset);
}

export function createBrowserMemory(namespace: string): DeviceMemory {
  return {
    read: (key) => JSON.parse(localStorage.getItem(`${namespace}.${key}`) ?? 'null') ?? undefined,
    write: (key, value) => localStorage.setItem(`${namespace}.${key}`, JSON.stringify(value)),
  };
}

export function getBrowserLocale(): DeviceLocale {
  const { language, region = null } = new Intl.Locale(navigator.language);
  return {
    languageCodes: [language],
    regionCode: region,
    weekStart: SUNDAY_FIRST_REGIONS.includes(region ?? '') ? 0 : 1,
    uses24HourClock: null,
  };
}

/** Returns the function that removes `listener`. */
function listenToWindow<Name extends keyof WindowEventMap>(
  eventNames: readonly Name[],
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  const controller = new AbortController();
  for (const name of eventNames) {
    window.addEventListener(name, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

export function createBrowserConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      listener(navigator.onLine);
      return listenToWindow(['online', 'offline'], () => listener(navigator.onLine));
    },
  };
}

/** The Escape key stands in for Android's back button, which goes to the latest listener. */
export function createBrowserSystemUi(): SystemUi {
  let backListeners: (() => void)[] = [];
  listenToWindow(['keydown'], ({ key }) => key === 'Escape' && backListeners.at(-1)?.());

  return {
    hideSplashScreen: () => undefined,
    applyTheme(preference, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
      document.body.style.colorScheme = preference === 'system' ? 'light dark' : preference;
    },
    openSettings: () => showSnackbar('On a phone, this opens the system settings.'),
    interceptBackButton(listener) {
      backListeners = [...backListeners, listener];
      return () => {
        backListeners = backListeners.filter((candidate) => candidate !== listener);
      };
    },
  };
}
