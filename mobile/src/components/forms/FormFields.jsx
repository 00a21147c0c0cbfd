import { useController } from 'react-hook-form';

import { Select, TextField } from '../../ui';

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, rules, error, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

/** A `Select` bound to the react-hook-form field `name`. `onChange` runs after the field's. */
export function FormSelect({ control, name, rules, onChange, ...selectProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Select
      {...selectProps}
      value={field.value}
      onChange={(value, option) => {
        field.onChange(value);
        onChange?.(value, option);
      }}
      error={fieldState.error?.message}
    />
  );
}
