import { signUpCodeRequestSchema } from "@sumizora/core";
import { expect, test } from "vitest";

import { createDevice, EMAIL } from "./support/device";

const PASSWORD = "correct horse";

async function startSignUp() {
  const device = createDevice({
    handleRequest: () => ({ status: 202, body: { expiresInSeconds: 600 } }),
  });
  const app = device.launchApp();
  await app.auth.codeFlow.sendSignUpCode({ email: EMAIL, password: PASSWORD });
  return { app, device };
}

test("a resend after a restart is a valid request", async () => {
  const { app, device } = await startSignUp();
  await app.restart().auth.codeFlow.resendCode();
  expect(signUpCodeRequestSchema.parse(device.requests[1].body)).toEqual({ email: EMAIL });
});

test("a resend keeps the chosen password", async () => {
  const { codeFlow } = (await startSignUp()).app.auth;
  await codeFlow.resendCode();
  expect(codeFlow.store.getState().password).toBe(PASSWORD);
});
