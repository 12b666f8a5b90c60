/** The part of a `form.Field` render argument that a control needs. */
interface FormField<Value> {
  state: { value: Value; meta: { errors: readonly ({ message: string } | undefined)[] } };
  handleChange: (value: Value) => void;
}

/** Binds a control with an `onChange` prop to `field`. */
export function getFieldProps<Value>({ state, handleChange }: FormField<Value>): {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
} {
  return { value: state.value, onChange: handleChange, error: state.meta.errors[0]?.message };
}

/** Binds a `TextField` to `field`. */
export function getTextFieldProps(field: FormField<string>): {
  value: string;
  onChangeText: (value: string) => void;
  error: string | undefined;
} {
  const { value, onChange, error } = getFieldProps(field);
  return { value, onChangeText: onChange, error };
}
