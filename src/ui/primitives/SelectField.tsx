import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';

import { createStyles, sizes, typography, useTheme } from '../theme';
import { BottomPanel } from './BottomPanel';
import type { ChoiceOption } from './choice';
import { Field, PickerButton, useInputStyles, type FieldProps } from './Field';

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
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);

  const picker = (
    <Picker
      accessibilityLabel={props.label}
      prompt={props.label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      dropdownIconColor={colors.textSubtle}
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
        <View style={[inputStyles.frame, !!props.error && inputStyles.invalid]}>{picker}</View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <PickerButton
        label={props.label}
        valueText={options.find((option) => option.value === value)?.label ?? String(value)}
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
  inlinePicker: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  wheelItem: { color: colors.text },
}));
