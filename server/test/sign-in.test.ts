import { expect, it } from "vitest";

import { AccountStore } from "../src/accounts/account.store.ts";
import { TokenService } from "../src/auth/tokens/token.service.ts";
import { downloadReviews, PASSWORD } from "./support/api-client.ts";
import { createTestReviews } from "./support/reviews.ts";
import { advanceClock, createEmail, describeApi } from "./support/test-api.ts";

const NEW_PASSWORD = "bamboo kettle morning";

describeApi("sign-in, tokens and reset", (api) => {
  async function resetPassword(email: string, password = NEW_PASSWORD) {
    await api.guest.post("/auth/reset", { email }).expect(202);
    await api.confirmCode(email, { password }).expect(200);
  }

  it("responds identically to a wrong password and an unknown address", async () => {
    const { email } = await api.createAccount();
    const { body } = await api.guest.post("/auth/signin", { email, password: "wrong" }).expect(401);
    await api.guest
      .post("/auth/signin", { email: createEmail(), password: "wrong" })
      .expect(401, body);
  });

  it("accepts a password in another Unicode normal form", async () => {
    const { email } = await api.createAccount();
    await resetPassword(email, "がっこうのパスワード");
    const password = "がっこうのパスワード".normalize("NFD");
    await api.guest.post("/auth/signin", { email, password }).expect(200);
  });

  it("issues 256-bit tokens", async () => {
    expect(Buffer.from((await api.createAccount()).token, "base64url")).toHaveLength(32);
  });

  it("signs out only the requesting device", async () => {
    const phone = await api.createAccount();
    const tablet = await api.signIn(phone.email);
    await phone.post("/auth/signout").expect(204);
    await phone.get("/entitlement").expect(401);
    await tablet.get("/entitlement").expect(200);
  });

  it("expires a token after 180 idle days", async () => {
    const account = await api.createAccount();
    advanceClock({ days: 180 });
    expect((await account.get("/entitlement").expect(401)).body.code).toBe("unauthorized");
  });

  it("restarts the idle period on use", async () => {
    const account = await api.createAccount();
    advanceClock({ days: 179 });
    await account.get("/entitlement").expect(200);
    advanceClock({ days: 179 });
    await account.get("/entitlement").expect(200);
  });

  it("replaces the password on reset, and keeps the reviews", async () => {
    const account = await api.createAccount();
    await account.post("/reviews/batch", createTestReviews(3));
    await resetPassword(account.email);
    await api.guest.post("/auth/signin", { email: account.email, password: PASSWORD }).expect(401);
    const { reviews } = await downloadReviews(await api.signIn(account.email, NEW_PASSWORD));
    expect(reviews).toHaveLength(3);
  });

  it("revokes every earlier token on reset", async () => {
    const phone = await api.createAccount();
    const tablet = await api.signIn(phone.email);
    await resetPassword(phone.email);
    await phone.get("/entitlement").expect(401);
    await tablet.get("/entitlement").expect(401);
  });

  it("issues no token to a sign-in that verified the password before a reset", async () => {
    const { email } = await api.createAccount();
    const accountBeforeReset = await api.app.get(AccountStore).findByEmail(email);
    await resetPassword(email);
    await expect(api.app.get(TokenService).issueToken(accountBeforeReset)).rejects.toThrow(
      "invalid_credentials",
    );
  });

  it("keeps the code valid when the new password is refused", async () => {
    const { email } = await api.createAccount();
    await api.guest.post("/auth/reset", { email });
    await api.confirmCode(email, { password: "password1" }).expect(400);
    await api.confirmCode(email, { password: NEW_PASSWORD }).expect(200);
  });

  it("responds identically to a reset of an unknown address, and mails it no code", async () => {
    const known = await api.guest.post("/auth/reset", { email: (await api.createAccount()).email });
    const email = createEmail();
    await api.guest.post("/auth/reset", { email }).expect(known.status, known.body);
    expect(api.getLatestMail(email).text).not.toMatch(/\d/);
  });
});
