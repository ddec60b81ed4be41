import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton, Row, Text, useAnnouncement } from '../../primitives';

/** Keeps the title on one line between the buttons of a narrow phone. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface PeriodPagerProps {
  title: string;
  /** Completes the button labels "Previous …" and "Next …". */
  periodName: string;
  /** The selectable periods, oldest first. */
  periods: string[];
  value: string;
  onChange: (period: string) => void;
}

export function PeriodPager({ title, periodName, periods, value, onChange }: PeriodPagerProps): ReactElement {
  useAnnouncement(title);
  const previous = periods[periods.indexOf(value) - 1];
  const next = periods[periods.indexOf(value) + 1];
  return (
    <Row justify="space-between" gap="xs">
      <IconButton
        icon={ChevronLeft}
        variant="secondary"
        aria-label={`Previous ${periodName}`}
        disabled={!previous}
        onPress={() => onChange(previous ?? value)}
      />
      <Text variant="subheading" role="heading" align="center" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        variant="secondary"
        aria-label={`Next ${periodName}`}
        disabled={!next}
        onPress={() => onChange(next ?? value)}
      />
    </Row>
  );
}
