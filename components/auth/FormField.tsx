import { useController, type Control, type FieldValues, type Path } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** Binds a TextField to a form. The keyboard leaves the text exactly as it is typed. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...textFieldProps
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  useAnnouncement(error);

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      ref={ref}
      defaultValue={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={error}
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
