import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatCount } from '../../../domain/format';
import { listMembers, type HouseholdData } from '../../../domain/householdData';
import type { LocalDate } from '../../../domain/time';
import { MemberAvatar } from '../../components';
import { useClient, useHistoryWindow, useHouseholdSelector } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { IconButton, Pressable, Row, Text } from '../../primitives';
import { createStyles, radii, sizes, spacing } from '../../theme';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 32;

interface HeaderActionsProps {
  selectedDate: LocalDate;
  /** Omitted while there is no history to browse. */
  onSelectDate?: (date: LocalDate) => void;
}

export const HeaderActions = memo(function HeaderActions({
  selectedDate,
  onSelectDate,
}: HeaderActionsProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { dateTimePicker } = useClient().dependencies;
  const { startDate, endDate } = useHistoryWindow();
  const members = useHouseholdSelector(useShallow((data: HouseholdData) => listMembers(data)));
  const visibleMembers = members.length > MAX_AVATAR_COUNT ? members.slice(0, MAX_AVATAR_COUNT - 1) : members;

  const pickDate = async (): Promise<void> => {
    const date = await dateTimePicker.pickDate({
      title: 'Go to a day',
      value: selectedDate,
      minDate: startDate,
      maxDate: endDate,
    });
    if (date) onSelectDate?.(date);
  };

  return (
    <Row gap="none">
      {onSelectDate && <IconButton icon={CalendarDays} aria-label="Go to an earlier day" onPress={pickDate} />}
      <Pressable
        aria-label={`${formatCount(members.length, 'member')}: ${members.map(({ displayName }) => displayName).join(', ')}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Household' })}
        style={styles.members}
      >
        {visibleMembers.map(({ userId }) => (
          <View key={userId} style={styles.avatarFrame}>
            <MemberAvatar userId={userId} size={AVATAR_SIZE} />
          </View>
        ))}
        {members.length > visibleMembers.length && (
          <View style={[styles.avatarFrame, styles.overflow]}>
            <Text variant="caption" allowFontScaling={false}>
              +{members.length - visibleMembers.length}
            </Text>
          </View>
        )}
      </Pressable>
    </Row>
  );
});

const useStyles = createStyles(({ colors }) => ({
  members: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
  avatarFrame: { marginLeft: -spacing.sm, borderRadius: radii.full, borderWidth: 2, borderColor: colors.background },
  overflow: {
    width: AVATAR_SIZE + spacing.xs,
    height: AVATAR_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.outline,
  },
}));
