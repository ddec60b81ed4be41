import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '../../components';
import { useHouseholdSelector, usePetColors } from '../../hooks';
import { Row, Text } from '../../primitives';
import { spacing } from '../../theme';

/** The row above one pet's medications. `children` go on its right, or under it when they do not fit. */
export function PetHeader({ petId, children }: { petId: string; children?: ReactNode }): ReactElement | null {
  const pet = useHouseholdSelector(({ pets }) => pets[petId]);
  const { foreground } = usePetColors(petId);
  if (!pet) return null;
  return (
    <Row gap="sm" justify="space-between" wrap style={styles.header}>
      <Row gap="sm" style={styles.pet}>
        <PetAvatar pet={pet} size={32} />
        <Text variant="bodyStrong" style={{ color: foreground }}>
          {pet.name}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  pet: { maxWidth: '100%' },
});
