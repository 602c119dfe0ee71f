import {
  formatEmail,
  signInRequestSchema,
  signUpRequestSchema,
  type SignUpRequest,
} from "@sumizora/core";
import { router } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { Segments } from "@/components/ui/Segments";
import { TextButton } from "@/components/ui/TextButton";
import { useServices } from "@/hooks/useServices";

import { EmailField } from "./EmailField";
import { Form } from "./Form";
import { FormMessage } from "./FormMessage";
import { LegalLinks } from "./LegalLinks";
import { PasswordField } from "./PasswordField";
import { useApiForm } from "./useApiForm";

const SIGN_UP_MODE = {
  label: "Create account",
  schema: signUpRequestSchema,
  offlineMessage: "Connect to create your account.",
};

const SIGN_IN_MODE = {
  label: "Sign in",
  schema: signInRequestSchema,
  offlineMessage: "Connect to sign in.",
};

const MODE_OPTIONS = [SIGN_UP_MODE, SIGN_IN_MODE].map((value) => ({ value, label: value.label }));

export function WelcomeForm() {
  const { auth } = useServices();
  const [expiredEmail] = useState(auth.getExpiredEmail);
  const [mode, setMode] = useState(expiredEmail ? SIGN_IN_MODE : SIGN_UP_MODE);
  const isCodeSent = useStore(auth.codeFlow.store, (state) => state.purpose !== null);
  const isSignUp = mode === SIGN_UP_MODE;
  const { form, formMessage, isSubmitting, submitForm } = useApiForm({
    schema: mode.schema,
    defaultValues: { email: formatEmail(expiredEmail ?? ""), password: "" },
    sendRequest: isSignUp ? startSignUp : auth.signIn,
    offlineMessage: mode.offlineMessage,
  });

  async function startSignUp(request: SignUpRequest) {
    await auth.codeFlow.sendSignUpCode(request);
    router.push("/confirm");
  }

  function startPasswordReset() {
    auth.codeFlow.resetFlow(form.getValues("email"));
    router.push("/reset");
  }

  function changeMode(nextMode: typeof mode) {
    setMode(nextMode);
    form.clearErrors();
  }

  return (
    <Form label="Account">
      <Segments
        label="New or returning"
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
      />
      <ListCard>
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete={isSignUp ? "new-password" : "current-password"}
          onSubmitEditing={submitForm}
        />
      </ListCard>
      <FormMessage message={formMessage} />
      <Button label={mode.label} isLoading={isSubmitting} onPress={submitForm} />
      {isCodeSent && (
        <TextButton label="Enter the code we sent you" onPress={() => router.push("/confirm")} />
      )}
      {isSignUp ? (
        <LegalLinks />
      ) : (
        <TextButton label="Forgot your password?" onPress={startPasswordReset} />
      )}
    </Form>
  );
}
