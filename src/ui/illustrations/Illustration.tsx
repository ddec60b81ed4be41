import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Pet } from '../../domain/pet';
import { artworkColors, useTheme, type Theme } from '../theme';
import { SittingPet, SleepingPet } from './poses';

const VIEW_BOX_WIDTH = 260;
const VIEW_BOX_HEIGHT = 180;
const LINE = { strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;

interface SceneProps extends Pick<Theme, 'colors'> {
  species: Pet['species'];
}

function Together({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <G transform="translate(122 24)">
        <SittingPet species="dog" collarColor={colors.accent} />
      </G>
      <G transform="translate(48 48) scale(.83)">
        <SittingPet species="cat" collarColor={colors.accent} />
      </G>
      <Path d="M112 44c-13-8-13-18-6-19q4-.5 6 4 2-4.5 6-4c7 1 7 11-6 19Z" fill={artworkColors.blush} />
    </G>
  );
}

function Medication({ colors, species }: SceneProps): ReactElement {
  return (
    <G>
      <G transform={species === 'cat' ? 'translate(54 24)' : 'translate(150 24) scale(-1 1)'}>
        <SittingPet species={species} collarColor={colors.accent} />
      </G>
      <Rect x={158} y={104} width={46} height={60} rx={10} fill={colors.accent} />
      <Rect x={154} y={90} width={54} height={16} rx={5} fill={colors.textSubtle} />
      <Rect x={166} y={118} width={30} height={32} rx={6} fill={artworkColors.muzzle} />
      <Path d="M181 127v14M174 134h14" {...LINE} strokeWidth={4} stroke={artworkColors.blush} />
    </G>
  );
}

function Records({ colors, species }: SceneProps): ReactElement {
  return (
    <G>
      <Rect
        x={44}
        y={72}
        width={72}
        height={91}
        rx={10}
        fill={colors.surface}
        stroke={colors.textSubtle}
        strokeWidth={2}
      />
      <Rect x={65} y={66} width={30} height={12} rx={5} fill={colors.textSubtle} />
      <Path d="M57 122l14-16 12 9 19-21" {...LINE} stroke={colors.accent} />
      <Path d="M57 137h45M57 148h28" {...LINE} stroke={colors.outline} />
      <G transform={species === 'dog' ? 'translate(116 24)' : 'translate(216 24) scale(-1 1)'}>
        <SittingPet species={species} collarColor={colors.accent} />
      </G>
    </G>
  );
}

function Asleep({ colors }: SceneProps): ReactElement {
  return (
    <G>
      <G transform="translate(232 77) scale(-1.24 1.24)">
        <SleepingPet species="dog" />
      </G>
      <G transform="translate(30 98) scale(.95)">
        <SleepingPet species="cat" />
      </G>
      <Path d="M132 66h10l-10 12h10M148 38h14l-14 17h14" {...LINE} stroke={colors.accent} />
    </G>
  );
}

const SCENES = { together: Together, medication: Medication, records: Records, asleep: Asleep };

interface IllustrationProps {
  scene: keyof typeof SCENES;
  /** The animal in a scene with one pet. It is mirrored as needed, so that its tail clears the object beside it. */
  species?: Pet['species'];
  /** The picture shrinks below this to fit its parent. */
  width?: number;
}

export function Illustration({ scene, species = 'dog', width = VIEW_BOX_WIDTH }: IllustrationProps): ReactElement {
  const { colors, tones } = useTheme();
  const Scene = SCENES[scene];
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Path d="M50 165a98 98 0 1 1 160 0Z" fill={tones.accent.tint} />
        <Circle cx={22} cy={62} r={4} fill={tones.accent.border} />
        <Circle cx={236} cy={44} r={6} fill={tones.accent.border} />
        <Circle cx={246} cy={70} r={2.5} fill={tones.accent.border} />
        <Path d="M20 165h220" {...LINE} stroke={colors.outline} />
        <Scene colors={colors} species={species} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT, alignSelf: 'center' },
});
