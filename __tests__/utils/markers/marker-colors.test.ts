import { MARKER_COLORS } from '@/constants/theme';
import { chooseNewMarkerColor } from '@/utils/markers/marker-colors';

const fills = MARKER_COLORS.map(({ fill }) => fill);

describe('chooseNewMarkerColor', () => {
  it('chooses the first unused color', () => {
    expect(chooseNewMarkerColor([{ color: fills[0] }, { color: fills[2] }])).toBe(fills[1]);
  });

  it('starts a second round once every color is used', () => {
    expect(chooseNewMarkerColor([...fills, fills[0]].map((color) => ({ color })))).toBe(fills[1]);
  });
});
