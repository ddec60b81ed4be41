import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Pet } from '../../domain/pet';
import { PetFace } from '../illustrations';
import { getIdentityColors, radii, useTheme } from '../theme';

const FACE_SCALE = 0.82;

interface PetAvatarProps {
  pet: Pick<Pet, 'species' | 'photoUri' | 'colorIndex'>;
  size?: number;
  shape?: 'circle' | 'square';
}

/** The pet's photo, or a face in the pet's color. It is decorative: show the name beside it. */
export const PetAvatar = memo(function PetAvatar({ pet, size = 40, shape = 'circle' }: PetAvatarProps): ReactElement {
  const { fill, tint, border } = getIdentityColors(useTheme(), pet.colorIndex);
  const frame = { width: size, height: size, borderRadius: shape === 'circle' ? radii.full : radii.card };
  return (
    <View aria-hidden style={[styles.frame, frame, { backgroundColor: tint, borderColor: border }]}>
      {pet.photoUri ? (
        <Image source={{ uri: pet.photoUri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      ) : (
        <PetFace species={pet.species} fur={fill} size={size * FACE_SCALE} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1 },
});
