import type { ReactElement, ReactNode } from 'react';

import type { Medication } from '../../../domain/medications/medication';
import { MedicationIcon } from '../../components';
import { usePetColors } from '../../hooks';
import { Row, Stack, Text } from '../../primitives';
import { useIsTextLarge } from '../../theme';

interface MedicationTitleProps {
  medication: Medication;
  subtitle: string;
  /** The title of a screen, with a larger icon and name. */
  isHeading?: boolean;
  trailing?: ReactNode;
}

/** A medication's icon and name. Large text takes the full width. */
export function MedicationTitle({ medication, subtitle, isHeading, trailing }: MedicationTitleProps): ReactElement {
  const petColors = usePetColors(medication.petId);
  const isTextLarge = useIsTextLarge();
  const variant = isHeading ? 'heading' : 'subheading';
  return (
    <Row>
      {!isTextLarge && <MedicationIcon form={medication.form} size={isHeading ? 'lg' : 'md'} tone={petColors} />}
      <Stack flex gap="none">
        <Text
          variant={isTextLarge ? 'bodyStrong' : variant}
          role={isHeading ? 'heading' : undefined}
          fullWidth={isTextLarge}
        >
          {medication.name}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </Stack>
      {!isTextLarge && trailing}
    </Row>
  );
}
