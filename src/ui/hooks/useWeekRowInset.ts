import { clamp } from 'es-toolkit/math/clamp';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

const WEEK_ROW_WIDTH = 7 * sizes.touchTarget;

/** Returns the margin from each window edge, at most the gutter, that leaves a row of seven days full touch targets. */
export function useWeekRowInset(): number {
  return clamp((useWindowDimensions().width - WEEK_ROW_WIDTH) / 2, 0, spacing.gutter);
}
