import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  confirmRequestSchema,
  formatEmail,
} from "@sumizora/core";
import { Redirect } from "expo-router";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/hooks/useServices";

import { Form } from "./Form";
import { FormField } from "./FormField";
import { FormIntro } from "./FormIntro";
import { FormMessage } from "./FormMessage";
import { PasswordField } from "./PasswordField";
import { ResendCodeButton } from "./ResendCodeButton";
import { useApiForm } from "./useApiForm";

/** The last step of both a sign-up and a password reset. */
export function ConfirmCodeScreen() {
  const { auth } = useServices();
  // Read once: the flow is reset at sign-in, while this screen is still visible.
  const [{ email, purpose, password }] = useState(auth.codeFlow.store.getState);
  const [resendCount, setResendCount] = useState(0);
  const isReset = purpose === "reset";
  const needsPassword = password === null;
  const { form, formMessage, isSubmitting, submitForm, showRequestError } = useApiForm({
    schema: confirmRequestSchema,
    defaultValues: { email, code: "", password: password ?? "" },
    sendRequest: auth.confirmCode,
    offlineMessage: isReset ? "Connect to reset your password." : "Connect to create your account.",
  });

  /** Submits the form, unless it still needs a password. */
  function completeCode(): void {
    if (form.getValues("password") === "") form.setFocus("password");
    else submitForm();
  }

  function handleCodeChange(code: string): void {
    if (confirmRequestSchema.shape.code.safeParse(code).success) completeCode();
  }

  /** A new code voids the old one, so its field starts again. */
  async function resendCode(): Promise<void> {
    await auth.codeFlow.resendCode();
    form.resetField("code");
    setResendCount(resendCount + 1);
  }

  if (purpose === null) return <Redirect href="/welcome" />;
  return (
    <Screen title="Check your email" exit="back" layout="form">
      <FormIntro>
        Enter the code we sent to <AppText variant="bodyStrong">{formatEmail(email)}</AppText>
        {isReset && ", if it has an account"}. It works for {CODE_LIFETIME_MINUTES} minutes.
      </FormIntro>
      <Form label="Confirmation">
        <ListCard>
          <FormField
            key={resendCount}
            control={form.control}
            name="code"
            label={`${CODE_LENGTH}-digit code`}
            icon="keypad-outline"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onChangeText={handleCodeChange}
            onSubmitEditing={completeCode}
          />
          {needsPassword && (
            <PasswordField
              control={form.control}
              name="password"
              label={isReset ? "New password" : "Password"}
              autoComplete="new-password"
              onSubmitEditing={submitForm}
            />
          )}
        </ListCard>
        <FormMessage message={formMessage} />
        <Button
          label={isReset ? "Save and sign in" : "Start learning"}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
        <ResendCodeButton sendCode={resendCode} onError={showRequestError} />
      </Form>
    </Screen>
  );
}
