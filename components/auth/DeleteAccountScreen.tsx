import { deleteAccountRequestSchema, DELETION_CONFIRMATION } from "@sumizora/core";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useAccess } from "@/hooks/useAccess";
import { useServices } from "@/hooks/useServices";
import { useUserServices } from "@/hooks/useUserServices";

import { Form } from "./Form";
import { FormField } from "./FormField";
import { FormIntro } from "./FormIntro";
import { FormMessage } from "./FormMessage";
import { useApiForm } from "./useApiForm";

export function DeleteAccountScreen() {
  const { auth } = useServices();
  const { account } = useUserServices();
  const { access } = useAccess();
  const { form, formMessage, isSubmitting, submitForm } = useApiForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { confirmation: "" },
    sendRequest: auth.deleteAccount,
    offlineMessage: "Connect to delete your account.",
  });

  return (
    <Screen title="Delete account" exit="back" layout="form">
      <FormIntro>
        This erases <AppText variant="bodyStrong">{account.email}</AppText> from our server and your
        devices. It can’t be undone, so we ask you to type {DELETION_CONFIRMATION}.
      </FormIntro>
      <ListCard>
        <ListRow
          icon="sparkles-outline"
          iconColor="danger"
          label="Your sky"
          detail="Every review, your XP and your streak"
        />
        <ListRow
          icon="create-outline"
          iconColor="danger"
          label="Your stories and settings"
          detail="You can export a copy from Profile"
        />
        {access !== "free" && (
          <ListRow
            icon="card-outline"
            iconColor="danger"
            label="Your subscription"
            detail="Cancel it from Profile first, so that it doesn’t renew"
          />
        )}
      </ListCard>
      <Form label="Deletion">
        <ListCard>
          <FormField
            control={form.control}
            name="confirmation"
            label={`Type ${DELETION_CONFIRMATION} to confirm`}
            autoCapitalize="characters"
            autoComplete="off"
            onSubmitEditing={submitForm}
          />
        </ListCard>
        <FormMessage message={formMessage} />
        <Button
          label="Delete my account"
          variant="destructive"
          disabled={!form.formState.isValid}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </Form>
    </Screen>
  );
}
