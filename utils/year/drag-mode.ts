export type DragMode = 'select' | 'page' | 'scroll';

interface DragStart {
  readonly deltaX: number;
  readonly deltaY: number;
  readonly isOnSelectedDay: boolean;
  readonly isScrollable: boolean;
}

export function chooseDragMode({
  deltaX,
  deltaY,
  isOnSelectedDay,
  isScrollable,
}: DragStart): DragMode {
  'worklet';
  if (isOnSelectedDay) return 'select';
  if (Math.abs(deltaX) > Math.abs(deltaY)) return 'page';
  return isScrollable ? 'scroll' : 'select';
}
