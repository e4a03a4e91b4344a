import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

const MULTILINE_STYLE = { minHeight: 132, maxHeight: 220 };

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextBoxProps,
  'accessibleName'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <Field label={label} hint={hint} error={error?.message}>
          <TextBox
            {...inputProps}
            ref={ref}
            accessibleName={label}
            value={value}
            onChangeText={onChange}
            isInvalid={error !== undefined}
            style={inputProps.multiline && MULTILINE_STYLE}
          />
        </Field>
      )}
    />
  );
}
