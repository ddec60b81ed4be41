import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../domain/format';
import { type DatedPhase, listDatedPhases, type Schedule } from '../../../domain/medications/schedule';
import { describeTiming } from '../../../domain/medications/scheduleText';
import { useFormatter, useToday } from '../../hooks';
import { Badge, Card, Icon, Row, Stack, Text } from '../../primitives';
import { createStyles, radii, sizes, spacing } from '../../theme';

const MARKER_SIZE = 24;

interface PhaseRowProps {
  datedPhase: DatedPhase;
  phaseIndex: number;
  schedule: Schedule;
}

function PhaseRow({ datedPhase, phaseIndex, schedule }: PhaseRowProps): ReactElement {
  const { phase, startDate, endDate } = datedPhase;
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const isPast = endDate < today;
  const isCurrent = schedule.active && startDate <= today && !isPast;
  const isLast = phaseIndex + 1 === schedule.phases?.length;
  const dateTexts = [...new Set([startDate, endDate])].map((date) => formatter.formatDate(date, 'short'));
  return (
    <Row align="stretch">
      <Stack gap="xs" align="center" aria-hidden>
        <View style={[styles.marker, isCurrent && styles.currentMarker]}>
          {isPast ? (
            <Icon icon={Check} size="xs" />
          ) : (
            <Text variant="caption" color={isCurrent ? 'onAccent' : 'textSubtle'} allowFontScaling={false}>
              {phaseIndex + 1}
            </Text>
          )}
        </View>
        {!isLast && <View style={styles.line} />}
      </Stack>
      <Stack flex gap="none" style={!isLast && styles.phase}>
        <Text variant="bodyStrong" color={isPast ? 'textSubtle' : 'text'}>
          {formatter.formatAmount(phase.doseAmount, schedule.doseUnit)} {describeTiming(phase, formatter)}
        </Text>
        <Row gap="sm" wrap>
          <Text variant="secondary" tabular>
            {dateTexts.join(' – ')} · {formatCount(phase.lengthDays, 'day')}
          </Text>
          {isCurrent && <Badge label="Now" />}
        </Row>
      </Stack>
    </Row>
  );
}

export function TaperTimeline({ schedule }: { schedule: Schedule }): ReactElement {
  return (
    <Card gap="xs" testID="taper-timeline">
      {listDatedPhases(schedule).map((datedPhase, phaseIndex) => (
        <PhaseRow key={datedPhase.startDate} datedPhase={datedPhase} phaseIndex={phaseIndex} schedule={schedule} />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  currentMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flex: 1, width: 2 * sizes.outline, borderRadius: radii.full, backgroundColor: colors.outline },
  phase: { paddingBottom: spacing.md },
}));
