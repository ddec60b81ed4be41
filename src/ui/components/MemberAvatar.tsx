import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMembershipId } from '../../domain/household';
import { getAuthorName, type HouseholdData } from '../../domain/householdData';
import { useHouseholdSelector } from '../hooks';
import { Text } from '../primitives';
import { artworkColors, getIdentityColors, radii, useTheme, type TextVariant } from '../theme';

/** Members start further along the palette than pets, so that a small household has no color twice. */
const FIRST_MEMBER_COLOR_INDEX = 3;

/** Counts former members too, so that nobody's color changes when someone leaves. */
function getColorIndex({ household, memberships }: HouseholdData, userId: string | null): number {
  const membership = userId === null ? undefined : memberships[getMembershipId(household.id, userId)];
  if (!membership) return -1;
  const earlierMembers = Object.values(memberships).filter(({ joinedAt }) => joinedAt < membership.joinedAt);
  return FIRST_MEMBER_COLOR_INDEX + earlierMembers.length;
}

function getInitialVariant(size: number): TextVariant {
  if (size >= 56) return 'heading';
  return size >= 36 ? 'bodyStrong' : 'caption';
}

/** A member's initial on their color. It is decorative: show the name beside it. */
export function MemberAvatar({ userId, size = 40 }: { userId: string | null; size?: number }): ReactElement {
  const [initial = ''] = useHouseholdSelector((data) => getAuthorName(data, userId));
  const colorIndex = useHouseholdSelector((data) => getColorIndex(data, userId));
  const { fill } = getIdentityColors(useTheme(), colorIndex);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text variant={getInitialVariant(size)} allowFontScaling={false} style={styles.initial}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initial: { color: artworkColors.ink, flexShrink: 0 },
});
