import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkColors } from '../theme';

const { ink, highlight, muzzle, blush } = artworkColors;

export const INK_LINE = {
  stroke: ink,
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

/** Each face is an SVG group in a 100 by 100 box. */
export interface FaceProps {
  fur: string;
  eyes?: 'open' | 'closed';
}

function Eye({ x, y, eyes }: { x: number; y: number; eyes: FaceProps['eyes'] }): ReactElement {
  if (eyes === 'closed') return <Path d={`M${x - 5} ${y}q5 5.5 10 0`} {...INK_LINE} strokeWidth={2.4} />;
  return (
    <G>
      <Ellipse cx={x} cy={y} rx={4} ry={4.8} fill={ink} />
      <Circle cx={x + 1.4} cy={y - 1.7} r={1.4} fill={highlight} />
    </G>
  );
}

export function CatFace({ fur, eyes }: FaceProps): ReactElement {
  return (
    <G>
      <Path
        d="M17 44C14 33 15 21 18 14q1.5-3 5-1.5C29 15 35 20 39 26q11-3 22 0c4-6 10-11 16-13.5q3.5-1.5 5 1.5c3 7 4 19 1 30q5 8 5 17c0 17-17 26-38 26S12 78 12 61q0-9 5-17Z"
        fill={fur}
      />
      <Path
        d="M22 35q-1-9 1.5-15Q29 23 32 29q-6 2-10 6ZM78 35q1-9-1.5-15Q71 23 68 29q6 2 10 6Z"
        fill={blush}
        opacity={0.7}
      />
      <Path d="M50 29v10M42.5 30l1 6.5M57.5 30l-1 6.5" {...INK_LINE} strokeWidth={3} opacity={0.2} />
      <Ellipse cx={50} cy={70} rx={15} ry={11} fill={muzzle} />
      <Eye x={34} y={55} eyes={eyes} />
      <Eye x={66} y={55} eyes={eyes} />
      <Path d="M46 62.5h8q1.5.5.5 2L51 68q-1 .8-2 0l-3.5-3.5q-1-1.5.5-2Z" fill={blush} />
      <Path d="M50 68.5v1.5c0 4.5-6 5-7.5 1.5M50 70c0 4.5 6 5 7.5 1.5" {...INK_LINE} />
      <Path
        d="M29 66l-11-1.5M29.5 71l-9.5 2.5M71 66l11-1.5M70.5 71l9.5 2.5"
        {...INK_LINE}
        strokeWidth={1.5}
        opacity={0.45}
      />
    </G>
  );
}

const DOG_EARS =
  'M33 20C21 17 10 26 6 43c-3 13 0 22 6 22s11-8 13-19c1-8 7-16 8-26ZM67 20c12-3 23 6 27 23 3 13 0 22-6 22s-11-8-13-19c-1-8-7-16-8-26Z';

export function DogFace({ fur, eyes }: FaceProps): ReactElement {
  return (
    <G>
      <Path d="M50 16c19 0 30 11 31 30l1 16c0 16-14 25-32 25S18 78 18 62l1-16c1-19 12-30 31-30Z" fill={fur} />
      <Path
        d="M50 24c3 0 4 4 4 12 0 10 1 15 7 20 6 4 9 9 9 15 0 10-9 16-20 16s-20-6-20-16c0-6 3-11 9-15 6-5 7-10 7-20 0-8 1-12 4-12Z"
        fill={muzzle}
      />
      <Path d={DOG_EARS} fill={fur} />
      <Path d={DOG_EARS} fill={ink} opacity={0.3} />
      <Eye x={36} y={48} eyes={eyes} />
      <Eye x={64} y={48} eyes={eyes} />
      {eyes !== 'closed' && <Path d="M45 74l5-2.5 5 2.5v4a5 5 0 0 1-10 0Z" fill={blush} />}
      <Path d="M50 58c5 0 7.5 1.5 7.5 4S53 68 50 68s-7.5-3.5-7.5-6 2.5-4 7.5-4Z" fill={ink} />
      <Path d="M50 67v3c0 5-8 6-10.5 1M50 70c0 5 8 6 10.5 1" {...INK_LINE} />
      <Ellipse cx={48} cy={60.6} rx={2.2} ry={1} fill={highlight} opacity={0.6} />
    </G>
  );
}
