import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@sumizora/core";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";

import { IconButton } from "@/components/ui/IconButton";

import { FormField, type FormFieldProps } from "./FormField";

const PASSWORD_RULES = `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`;

interface PasswordFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  autoComplete: "new-password" | "current-password";
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      icon="key-outline"
      secureTextEntry={!isVisible}
      passwordRules={PASSWORD_RULES}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide password" : "Show password"}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
