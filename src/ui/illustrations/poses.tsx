import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkColors } from '../theme';
import { CatFace, DogFace, INK_LINE } from './faces';

const { ink, muzzle, catFur, dogFur } = artworkColors;

const TAIL = { strokeLinecap: 'round', fill: 'none' } as const;
const SITTING_BODY = 'M32 70C23 88 15 104 15 121q0 19 17 19h36q17 0 17-19c0-17-8-33-17-51Z';
const LYING_BODY = 'M30 70c0-28 24-48 56-48 28 0 46 16 46 33q0 15-16 15Z';

interface PoseProps {
  species: 'cat' | 'dog';
}

/** An SVG group about 100 wide whose feet are at y = 140. The tail extends to the left for a cat, right for a dog. */
export function SittingPet({ species, collarColor }: PoseProps & { collarColor: string }): ReactElement {
  const isCat = species === 'cat';
  const fur = isCat ? catFur : dogFur;
  return (
    <G>
      <Path
        d={isCat ? 'M24 132C-4 134-2 112 0 104s1-16-6-19' : 'M78 128c16-1 24-11 24-27'}
        {...TAIL}
        stroke={fur}
        strokeWidth={11}
      />
      <Path d={SITTING_BODY} fill={fur} />
      <Path d={SITTING_BODY} fill={ink} opacity={0.07} />
      <Path d="M36 82h28c0 17-7 29-14 35-7-6-14-18-14-35Z" fill={muzzle} />
      <Path d="M31 110l2 22M69 110l-2 22M50 121v12" {...INK_LINE} opacity={0.2} />
      <Ellipse cx={40} cy={135} rx={9} ry={5.5} fill={muzzle} />
      <Ellipse cx={60} cy={135} rx={9} ry={5.5} fill={muzzle} />
      <Path d="M28 82q22 15 44 0" {...TAIL} stroke={collarColor} strokeWidth={6} />
      <Circle cx={50} cy={95} r={4.5} fill={collarColor} />
      <G transform={isCat ? 'rotate(5 50 80)' : 'rotate(-6 50 80)'}>
        {isCat ? <CatFace fur={fur} /> : <DogFace fur={fur} />}
      </G>
    </G>
  );
}

/** An SVG group about 135 wide that lies on y = 70, with the head on the left. */
export function SleepingPet({ species }: PoseProps): ReactElement {
  const isCat = species === 'cat';
  const fur = isCat ? catFur : dogFur;
  return (
    <G>
      <Path d={LYING_BODY} fill={fur} />
      <Path d={LYING_BODY} fill={ink} opacity={0.12} />
      {isCat && (
        <Path d="M86 25q3 6 1 13M99 27q2 6-1 12M111 32q1 5-2 10" {...INK_LINE} strokeWidth={3} opacity={0.16} />
      )}
      <Path d="M127 56q-2 10-18 9.5H90" {...TAIL} stroke={fur} strokeWidth={10} />
      <G transform="translate(0 1) scale(.78)">
        {isCat ? <CatFace fur={fur} eyes="closed" /> : <DogFace fur={fur} eyes="closed" />}
      </G>
      <Ellipse cx={17} cy={66} rx={9} ry={4.5} fill={muzzle} />
      <Ellipse cx={62} cy={66} rx={9} ry={4.5} fill={muzzle} />
    </G>
  );
}
