import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import * as fastCheck from 'fast-check';
import { Modal, VirtualizedList } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { useSelectionStore } from '@/stores/selection-store';
import { useSnackbarStore } from '@/stores/snackbar-store';
import { useViewStore } from '@/stores/view-store';

// These libraries ship Jest builds of their native halves. The app's own services are handed in.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
setUpTests();

// Hermes lacks these, so no test may pass by using Node's.
for (const name of [
  'DisplayNames',
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');

fastCheck.configureGlobal({ seed: 20270110 });
configure({ asyncUtilTimeout: 10_000 });

// A query can settle between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

// A list's batching timer would otherwise re-render it between two steps of a test.
Object.assign(VirtualizedList, { defaultProps: { updateCellsBatchingPeriod: 3_600_000 } });

// Jest runs as iOS, but its Modal does not report a dismissal as the native one does.
Modal.prototype.componentDidUpdate = function reportDismissal(previousProps) {
  if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
};

// Cache expiry timers would keep the process alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  useSelectionStore.setState(useSelectionStore.getInitialState());
  useSnackbarStore.setState(useSnackbarStore.getInitialState());
  useViewStore.setState(useViewStore.getInitialState());
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});
