import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import type { AppClient } from '../../data/appClient';
import { openPickerStore, type OpenPicker, type PickerRequest } from '../../data/device/dateTimePicker';
import { OverlayPanel } from './OverlayPanel';

export interface PickerInputProps {
  /** `value` is the current selection. */
  request: PickerRequest;
  onChange: (value: string) => void;
}

interface PickerHostProps {
  client: AppClient;
  Input: ComponentType<PickerInputProps>;
}

function PickerPanel({ client, Input, picker }: PickerHostProps & { picker: OpenPicker }): ReactElement {
  const [value, setValue] = useState(picker.value);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <OverlayPanel
      client={client}
      title={picker.title}
      onCancel={() => picker.close(null)}
      onDone={() => picker.close(value)}
    >
      <Input request={{ ...picker, value }} onChange={setValue} />
    </OverlayPanel>
  );
}

/** Shows the open date or time picker. On iOS only a window overlay appears above a presented modal screen. */
export function PickerHost(props: PickerHostProps): ReactElement | null {
  const picker = useStore(openPickerStore);
  return (
    picker && (
      <FullWindowOverlay>
        <PickerPanel key={`${picker.mode}/${picker.title}`} {...props} picker={picker} />
      </FullWindowOverlay>
    )
  );
}
