import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Pet } from '../../../domain/pet';
import { usePetColors } from '../../hooks';
import { PetFace } from '../../illustrations';

const FACE_SCALE = 0.8;
const BACKDROP_BLUR_RADIUS = 24;
const PAW_PRINTS = [
  { left: '7%', top: '58%', size: 30, rotate: '24deg' },
  { left: '17%', top: '20%', size: 22, rotate: '8deg' },
  { left: '76%', top: '62%', size: 22, rotate: '-12deg' },
  { left: '85%', top: '18%', size: 30, rotate: '-28deg' },
] as const;

/**
 * The pet's square photo, uncropped over a blurred copy, or its face on its color. It is decorative: show the name
 * beside it.
 */
export function PetCover({ pet, height }: { pet: Pet; height: number }): ReactElement {
  const { fill, tint, border } = usePetColors(pet.id);
  const source = pet.photoUri === null ? null : { uri: pet.photoUri };
  return (
    <View aria-hidden style={[styles.cover, { height, backgroundColor: tint }]}>
      {source ? (
        <>
          <Image
            source={source}
            blurRadius={BACKDROP_BLUR_RADIUS}
            accessibilityIgnoresInvertColors
            style={styles.backdrop}
          />
          <Image
            testID="pet-photo"
            source={source}
            accessibilityIgnoresInvertColors
            style={{ width: height, height }}
          />
        </>
      ) : (
        <>
          {PAW_PRINTS.map(({ left, top, size, rotate }) => (
            <View key={left} style={[styles.pawPrint, { left, top, transform: [{ rotate }] }]}>
              <PawPrint size={size} color={border} />
            </View>
          ))}
          <PetFace species={pet.species} fur={fill} size={height * FACE_SCALE} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The overhang hides the edges that the blur fades.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS },
  pawPrint: { position: 'absolute' },
});
