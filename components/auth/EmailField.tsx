import type { FieldValues } from "react-hook-form";

import { FormField, type FormFieldProps } from "./FormField";

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, "label">,
) {
  return (
    <FormField
      label="Email"
      icon="mail-outline"
      inputMode="email"
      // Password managers pair a password with the "username" field.
      autoComplete="username"
      {...props}
    />
  );
}
