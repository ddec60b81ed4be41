import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { getNativePickerProps } from '../../data/device/dateTimePicker';
import { Stack } from '../primitives';
import { useTheme } from '../theme';
import type { PickerInputProps } from './PickerHost';

/** The system's calendar for a date, and its wheel for a time. */
export function IosPickerInput({ request, onChange }: PickerInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <Stack align="center">
      <NativeDateTimePicker
        {...getNativePickerProps(request, onChange)}
        display={request.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    </Stack>
  );
}
