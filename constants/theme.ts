export const LIGHT_COLORS = {
  background: '#FFFFFF',
  groupedBackground: '#F5F4F0',
  surface: '#FFFFFF',
  control: '#F5F4F0',
  selectedControl: '#FFFFFF',
  switchTrack: '#D9D6CE',
  switchThumb: '#FFFFFF',
  text: '#11181C',
  secondaryText: '#5F676C',
  separator: '#E6E4DE',
  accent: '#0A7497',
  onAccent: '#FFFFFF',
  accentContainer: '#E3F1F6',
  weekend: '#F1EFE9',
  danger: '#C62F35',
  dangerContainer: '#FCEEEE',
  birthday: '#D2620A',
  inverseSurface: '#11181C',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#7FD3EE',
  scrim: '#00000066',
  shadow: '#0000002E',
  /** Text on a marker's fill, which is light in both themes. */
  onMarker: '#11181C',
  /** Day numbers, which keep 4.5:1 contrast on the strongest heat tint. */
  gridText: '#3F474C',
  holidayOnHeat: '#930F16',
  holidayOnMarker: '#700A10',
  halfDay: '#FFFFFF',
  selection: '#0A749712',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#151718',
  groupedBackground: '#0E1011',
  surface: '#1E2123',
  control: '#272B2E',
  selectedControl: '#454C51',
  switchTrack: '#454C51',
  switchThumb: '#FFFFFF',
  text: '#ECEDEE',
  secondaryText: '#9BA1A6',
  separator: '#2C3134',
  accent: '#4DB8D9',
  onAccent: '#04202A',
  accentContainer: '#15323C',
  weekend: '#24282B',
  danger: '#FF8589',
  dangerContainer: '#3A2022',
  birthday: '#FFB066',
  inverseSurface: '#ECEDEE',
  onInverseSurface: '#11181C',
  inverseAccent: '#086583',
  scrim: '#00000099',
  shadow: '#00000080',
  onMarker: '#11181C',
  gridText: '#D0D4D7',
  holidayOnHeat: '#FFC2C4',
  holidayOnMarker: '#700A10',
  halfDay: '#FFFFFF',
  selection: '#4DB8D91A',
};

export const HEAT_COLORS = [
  { name: 'blue', value: '#1B9AC7' },
  { name: 'green', value: '#2FA36B' },
  { name: 'orange', value: '#F08C1A' },
  { name: 'red', value: '#E5484D' },
  { name: 'violet', value: '#8E6BF0' },
] as const;

/** Keeps markers the most prominent layer of the grid. */
export const MAX_HEAT_OPACITY = 0.4;

export const MARKER_COLORS = [
  { name: 'yellow', fill: '#FFD84D', stroke: '#A87900' },
  { name: 'orange', fill: '#FFB066', stroke: '#D2620A' },
  { name: 'coral', fill: '#FF9A8F', stroke: '#D6453A' },
  { name: 'pink', fill: '#F9A8D4', stroke: '#CC3D8A' },
  { name: 'violet', fill: '#C4B0FF', stroke: '#7452E0' },
  { name: 'blue', fill: '#9CC3FF', stroke: '#2D6FE0' },
  { name: 'mint', fill: '#86E3C3', stroke: '#0E8F6B' },
  { name: 'lime', fill: '#C2E670', stroke: '#5E8A0B' },
  { name: 'sand', fill: '#DDC5A2', stroke: '#8C6A3A' },
  { name: 'slate', fill: '#BCC6CF', stroke: '#5B6B79' },
] as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 37, letterSpacing: -0.9 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  header: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  row: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { cell: 3, marker: 5, control: 10, card: 14, sheet: 22, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Lists and forms stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** Font scale limit for text in bars and cells whose height is fixed. */
export const COMPACT_FONT_SCALE = 1.2;
