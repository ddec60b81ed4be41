import { getIdentityColors, useTheme, type IdentityColors } from '../theme';
import { useHouseholdSelector } from './useHousehold';

export function usePetColors(petId: string): IdentityColors {
  const colorIndex = useHouseholdSelector(({ pets }) => pets[petId]?.colorIndex ?? -1);
  return getIdentityColors(useTheme(), colorIndex);
}
