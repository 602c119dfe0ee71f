import { resetRequestSchema, type ResetRequest } from "@sumizora/core";
import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/hooks/useServices";

import { EmailField } from "./EmailField";
import { Form } from "./Form";
import { FormIntro } from "./FormIntro";
import { FormMessage } from "./FormMessage";
import { useApiForm } from "./useApiForm";

export function ResetPasswordScreen() {
  const { codeFlow } = useServices().auth;
  const { form, formMessage, isSubmitting, submitForm } = useApiForm({
    schema: resetRequestSchema,
    defaultValues: { email: codeFlow.store.getState().email },
    sendRequest: sendCode,
    offlineMessage: "Connect to reset your password.",
  });

  async function sendCode(request: ResetRequest) {
    await codeFlow.sendResetCode(request);
    router.push("/confirm");
  }

  return (
    <Screen title="Reset your password" exit="back" layout="form">
      <FormIntro>
        We’ll email you a code, and you can choose a new password. Your progress stays as it is.
      </FormIntro>
      <Form label="Reset">
        <ListCard>
          <EmailField
            control={form.control}
            name="email"
            autoFocus
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        </ListCard>
        <FormMessage message={formMessage} />
        <Button label="Send code" isLoading={isSubmitting} onPress={submitForm} />
      </Form>
    </Screen>
  );
}
