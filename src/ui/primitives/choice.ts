import { createStyles, radii, sizes } from '../theme';
import type { IconComponent } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  /** A second line, on radio cards. */
  description?: string;
  /** Replaces an abbreviated `label` for screen readers. */
  'aria-label'?: string;
}

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. Wrap the group in a `Field` for a visible label. */
  'aria-label': string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export const useChoiceStyles = createStyles(({ colors, tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    borderRadius: radii.control,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
}));
