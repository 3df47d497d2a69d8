import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { sparklinePath } from './sparkline-path';

interface SparklineProps {
  values: readonly (number | null)[];
  color: string;
  width: number;
  height: number;
}

export function Sparkline({ values, color, ...box }: SparklineProps): ReactNode {
  return (
    <Svg aria-hidden {...box}>
      <Path
        d={sparklinePath(values, box)}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
