import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { CatFace, DogFace, type FaceProps } from './faces';

interface PetFaceProps extends FaceProps {
  species: 'cat' | 'dog';
  size: number;
}

export function PetFace({ species, size, ...faceProps }: PetFaceProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {species === 'cat' ? <CatFace {...faceProps} /> : <DogFace {...faceProps} />}
      </Svg>
    </View>
  );
}
