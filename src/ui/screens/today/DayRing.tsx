import type { ReactElement, ReactNode } from 'react';

import type { DoseCounts } from '../../../domain/doses/today';
import { ProgressRing, Text } from '../../primitives';
import type { Tone } from '../../theme';

function getTone({ missed, due }: DoseCounts): Tone {
  if (missed > 0) return 'warning';
  return due > 0 ? 'accent' : 'success';
}

interface DayRingProps {
  counts: DoseCounts;
  size: number;
  strokeWidth: number;
  children: ReactNode;
}

/** The share of a day's doses that are logged. */
export function DayRing({ counts, ...props }: DayRingProps): ReactElement {
  const fraction = counts.total === 0 ? 0 : (counts.given + counts.skipped) / counts.total;
  return <ProgressRing {...props} fraction={fraction} tone={getTone(counts)} />;
}

export function DayProgress({ counts }: { counts: DoseCounts }): ReactElement {
  const loggedCount = counts.given + counts.skipped;
  return (
    <DayRing counts={counts} size={60} strokeWidth={5}>
      <Text variant="secondaryStrong" tabular allowFontScaling={false}>
        {loggedCount}/{counts.total}
      </Text>
    </DayRing>
  );
}
