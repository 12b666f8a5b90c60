import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Field, type FieldProps } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { useFieldStyle } from '@/components/ui/use-field-style';
import { useTheme } from '@/hooks/use-theme';

type SelectFieldProps<Value extends string> = FieldProps & {
  /** For an optional field, include an option such as `{ value: '', label: 'None' }`. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

function OptionPicker<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { colors } = useTheme();

  return (
    <Picker<Value>
      testID="option-picker"
      accessibilityLabel={props.label}
      prompt={props.label}
      enabled={!props.disabled}
      selectedValue={props.value}
      onValueChange={(value) => props.onChange(value)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={{ color: colors.text }}
      style={{ color: colors.text }}
    >
      {props.options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

function DialogSelect<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const fieldStyle = useFieldStyle({ hasError: !!props.error, isDisabled: props.disabled });

  return (
    <View style={[fieldStyle, styles.dialogField]}>
      <OptionPicker {...props} />
    </View>
  );
}

function SheetSelect<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        label={props.label}
        valueText={props.options.find((option) => option.value === props.value)?.label}
        placeholder="Choose"
        icon="unfold-more"
        hasError={!!props.error}
        disabled={props.disabled}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={props.label}
        scrollable={false}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
      >
        <OptionPicker {...props} />
      </BottomSheet>
    </>
  );
}

/** Android's picker opens its own dialog. iOS has only the wheel, so it goes in a sheet. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  return (
    <Field label={props.label} hideLabel={props.hideLabel} hint={props.hint} error={props.error}>
      {Platform.OS === 'android' ? <DialogSelect {...props} /> : <SheetSelect {...props} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  dialogField: { justifyContent: 'center', paddingHorizontal: 0, paddingVertical: 0 },
});
