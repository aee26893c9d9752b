import type { ReactElement } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { MarkerType } from '@/types/markers';
import { getStrokeColor } from '@/utils/markers/marker-colors';

interface MarkerSwatchProps {
  readonly marker: Pick<MarkerType, 'color' | 'style'>;
  readonly size?: number;
}

export function MarkerSwatch({ marker, size = 18 }: MarkerSwatchProps): ReactElement {
  const { isDark } = useTheme();
  const stroke = getStrokeColor(marker.color, isDark);
  const line = { stroke, strokeWidth: 2, strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20">
      {marker.style === 'fill' && (
        <Rect x={1} y={1} width={18} height={18} rx={5} fill={marker.color} />
      )}
      {marker.style === 'outline' && (
        <Rect x={2} y={2} width={16} height={16} rx={4.5} fill="none" {...line} />
      )}
      {marker.style === 'dot' && <Circle cx={10} cy={10} r={4.5} fill={stroke} />}
      {marker.style === 'underline' && (
        <Line x1={3} y1={15} x2={17} y2={15} {...line} strokeWidth={3} />
      )}
      {marker.style === 'strike' && <Line x1={3} y1={16} x2={17} y2={4} {...line} />}
    </Svg>
  );
}
