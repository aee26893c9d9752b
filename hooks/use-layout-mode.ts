import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 700;
const MAX_SHORT_HEIGHT = 500;

interface LayoutMode {
  /** The Year tab shows the week beside the year. */
  readonly isSplit: boolean;
  /** A landscape phone: the tab bar becomes a side rail and bars give up height. */
  readonly isShort: boolean;
}

export function useLayoutMode(): LayoutMode {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    isSplit: isLandscape || width >= MIN_SPLIT_WIDTH,
    isShort: isLandscape && height < MAX_SHORT_HEIGHT,
  };
}
