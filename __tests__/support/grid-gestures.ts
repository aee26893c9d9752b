import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GRID_PANE } from './render-app';

/** The center of the cell for `monthDay`, as `MM-DD`. */
function locateDay(monthDay: string) {
  const [month, day] = monthDay.split('-').map(Number);
  return { x: ((month - 0.5) * GRID_PANE.width) / 12, y: ((day - 0.5) * GRID_PANE.height) / 31 };
}

async function fireGesture(testId: string, events: object[]) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function pressDay(testId: string, monthDay: string) {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return fireGesture(
    testId,
    states.map((state) => ({ state, ...locateDay(monthDay) })),
  );
}

export const tapDay = (monthDay: string) => pressDay('grid-tap', monthDay);

export const longPressDay = (monthDay: string) => pressDay('grid-long-press', monthDay);

export function dragOverDays(firstMonthDay: string, ...nextMonthDays: string[]) {
  return fireGesture('grid-pan', [
    { state: State.BEGAN, ...locateDay(firstMonthDay) },
    ...nextMonthDays.map((monthDay) => ({ state: State.ACTIVE, ...locateDay(monthDay) })),
    { state: State.END },
  ]);
}

export function swipeGrid(translationX: number) {
  return fireGesture('grid-pan', [
    { state: State.BEGAN, x: 180, y: 300 },
    { state: State.ACTIVE, x: 180 + translationX, y: 300, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ]);
}
