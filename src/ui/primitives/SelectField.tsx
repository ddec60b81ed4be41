import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';

import { createStyles, radii } from '../theme';
import { BottomPanel } from './BottomPanel';
import type { ChoiceOption } from './choice';
import { Field, PickerButton, PickerValue, useInputStyles, type FieldProps } from './Field';

interface SelectFieldProps<Value extends string | number> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a wheel in a bottom panel on iOS, a dialog on Android. */
export function SelectField<Value extends string | number>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, onChange, ...fieldProps } = props;
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? String(value);

  const picker = (
    <Picker
      accessibilityLabel={props.label}
      prompt={props.label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      itemStyle={styles.wheelItem}
      style={Platform.OS !== 'ios' && styles.inlinePicker}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field {...fieldProps}>
        <View style={styles.container}>
          {picker}
          {/* The picker takes the touches under an opaque cover. TalkBack would skip a picker with opacity 0. */}
          <View aria-hidden style={[inputStyles.frame, styles.cover, !!props.error && inputStyles.invalid]}>
            <PickerValue valueText={valueText} />
          </View>
        </View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <PickerButton
        label={props.label}
        valueText={valueText}
        hasError={!!props.error}
        onPress={() => {
          Keyboard.dismiss();
          setIsWheelOpen(true);
        }}
      />
      {isWheelOpen && (
        <Modal transparent>
          <BottomPanel title={props.label} onDone={() => setIsWheelOpen(false)}>
            {picker}
          </BottomPanel>
        </Modal>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { borderRadius: radii.control, overflow: 'hidden' },
  inlinePicker: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.card },
  cover: { pointerEvents: 'none' },
  wheelItem: { color: colors.text },
}));
