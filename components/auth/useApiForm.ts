import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type Path } from "react-hook-form";
import type { z } from "zod";

import { useIsOnline } from "@/hooks/useIsOnline";
import { describeError } from "@/services/api/describe-error";
import { ApiError } from "@/services/api/errors";

interface ApiFormOptions<Values extends FieldValues> {
  /** The contract's request schema, which the server also applies. */
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest: (values: Values) => Promise<unknown>;
  /** Shown while the device seems offline, and after a request that got no response. */
  offlineMessage: string;
}

/** A form that submits one request, and shows the server's field errors beside their fields. */
export function useApiForm<Values extends FieldValues>(options: ApiFormOptions<Values>) {
  const { schema, defaultValues, sendRequest, offlineMessage } = options;
  const isOnline = useIsOnline();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  function showRequestError(error: unknown) {
    const fieldErrors = Object.entries((error instanceof ApiError && error.body.fieldErrors) || {});
    for (const [name, message] of fieldErrors) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
    if (fieldErrors.length === 0) {
      form.setError("root", { message: describeError(error, offlineMessage) });
    }
  }

  const submitValidValues = form.handleSubmit((values) =>
    sendRequest(values).catch(showRequestError),
  );

  function submitForm() {
    // The keyboard's submit key stays active while the button is disabled.
    if (!isSubmitting) void submitValidValues();
  }

  // A phone can wrongly report that it is offline, so that never stops a request.
  const formMessage = errors.root?.message ?? (isOnline ? undefined : offlineMessage);
  return { form, formMessage, isSubmitting, submitForm, showRequestError };
}
