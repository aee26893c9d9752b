import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { GridLayer } from '@/types/year';

interface GridPathsProps {
  readonly layers: readonly GridLayer[];
  readonly viewBox?: string;
  /** SVG elements drawn above the layers. */
  readonly children?: ReactNode;
}

/** Fills its parent, because `Svg` truncates a fractional width or height. */
export function GridPaths({ layers, viewBox, children }: GridPathsProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {layers.map(({ key, path, color, opacity, strokeWidth }) =>
        strokeWidth === undefined ? (
          <Path key={key} d={path} fill={color} fillOpacity={opacity} />
        ) : (
          <Path
            key={key}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ),
      )}
      {children}
    </Svg>
  );
}
