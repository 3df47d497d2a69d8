import { skies, type TimeOfDay } from '@miradouro/domain/design/skies';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export const SEA_HEIGHT = 58;
const HEIGHT = 160;
const HORIZON = HEIGHT - SEA_HEIGHT;

const SUNS = {
  dawn: { cy: HORIZON - 6, r: 20 },
  day: { cy: HORIZON - 32, r: 16 },
  dusk: { cy: HORIZON - 2, r: 26 },
};

// These are drawn leftwards from the right edge, so the cliff keeps its shape at any width.
const MOON = 'M-128 56a16 16 0 1 0 14 22a14 14 0 0 1-14-22z';
const STARS =
  'M-172 62h0M-205 80h0M-248 58h0M-290 76h0M-334 60h0M-366 84h0M-96 56h0M-440 66h0M-520 80h0M-590 58h0M-670 74h0';
const GLINTS = 'M-159 109.5h56M-150 118h38M-141 127h20';
const FAR_CLIFF = 'M0 1l-26 14l-12 30l-22 13l-19 34l-19 10l49 4l49 30z';
const NEAR_CLIFF = 'M0 54l-32 18l-18 32l-32 22l-23 34h105z';
const HEADLAND = 'M0 131c34-10 64-8 100 8c30 13 54 19 90 21h-190z';

/** The sun or the moon over the sea, seen past a cliff. */
export function Seascape({ time, width }: { time: TimeOfDay; width: number }): ReactNode {
  const { light, sea, farLand, nearLand } = skies[time];
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={styles.scene}>
      <G transform={`translate(${width} 0)`}>
        {time === 'night' ? (
          <>
            <Path d={MOON} fill={light} />
            <Path d={STARS} stroke={light} strokeWidth={2} strokeLinecap="round" opacity={0.7} />
          </>
        ) : (
          <Circle cx={-131} {...SUNS[time]} fill={light} />
        )}
        <Rect x={-width} y={HORIZON} width={width} height={SEA_HEIGHT} fill={sea} />
        <Path d={GLINTS} stroke={light} strokeWidth={2} strokeLinecap="round" opacity={0.65} />
        <Path d={FAR_CLIFF} fill={farLand} />
        <Path d={NEAR_CLIFF} fill={nearLand} />
      </G>
      <Path d={HEADLAND} fill={nearLand} />
    </Svg>
  );
}

const styles = StyleSheet.create({ scene: { position: 'absolute', left: 0, bottom: 0 } });
