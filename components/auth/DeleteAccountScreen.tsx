import { deleteAccountRequestSchema, DELETION_CONFIRMATION, formatEmail } from "@sumizora/core";
import { useWatch } from "react-hook-form";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useBilling } from "@/components/upgrade/useBilling";
import { useServices } from "@/hooks/useServices";
import { useUserServices } from "@/hooks/useUserServices";
import { describeDeletionEffect } from "@/services/entitlement/describe-subscription";

import { Form } from "./Form";
import { FormField } from "./FormField";
import { FormIntro } from "./FormIntro";
import { FormMessage } from "./FormMessage";
import { useApiForm } from "./useApiForm";

export function DeleteAccountScreen() {
  const { auth } = useServices();
  const { account } = useUserServices();
  const subscriptionEffect = describeDeletionEffect(useBilling().subscription);
  const { form, formMessage, isSubmitting, submitForm } = useApiForm({
    schema: deleteAccountRequestSchema,
    defaultValues: { confirmation: "" },
    sendRequest: auth.deleteAccount,
    offlineMessage: "Connect to delete your account.",
  });
  // Not `formState.isValid`, which a failed request turns false until the next edit.
  const isConfirmed = deleteAccountRequestSchema.safeParse(
    useWatch({ control: form.control }),
  ).success;

  return (
    <Screen title="Delete account" exit="back" layout="form">
      <FormIntro>
        This erases <AppText variant="bodyStrong">{formatEmail(account.email)}</AppText> from our
        server and this device. It can’t be undone, so we ask you to type {DELETION_CONFIRMATION}.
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
          label="Your stories, lists, goals and settings"
          detail="You can export a copy from Profile"
        />
        <ListRow
          icon="phone-portrait-outline"
          iconColor="danger"
          label="Your other signed-in devices"
          detail="Erased if they connect within 29 days. Any other keeps its copy until you remove the app."
        />
        {subscriptionEffect !== undefined && (
          <ListRow
            icon="card-outline"
            iconColor="danger"
            label="Your subscription"
            detail={subscriptionEffect}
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
          disabled={!isConfirmed}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </Form>
    </Screen>
  );
}
