import { signInResponseSchema } from "@sumizora/core";
import { expect, it, vi } from "vitest";

import { CodeStore } from "../src/auth/codes/code.store.ts";
import { createClient, PASSWORD, runInParallel } from "./support/api-client.ts";
import { advanceClock, createEmail, describeApi } from "./support/test-api.ts";

const OTHER_PASSWORD = "another persons choice";

describeApi("sign-up", (api) => {
  function signUp(email: string, password = PASSWORD) {
    return api.guest.post("/auth/signup", { email, password });
  }

  async function startSignUp() {
    const email = createEmail();
    await signUp(email).expect(202);
    return { email, code: api.getMailedCode(email), wrongCode: api.getWrongCode(email) };
  }

  it("signs in once the mailed code is confirmed", async () => {
    const { email } = await startSignUp();
    const { token, user } = signInResponseSchema.parse((await api.confirmCode(email)).body);
    expect(user.email).toBe(email);
    await createClient(api.url, token).get("/entitlement").expect(200);
  });

  it("creates no account before the confirmation", async () => {
    const { email } = await startSignUp();
    await api.guest.post("/auth/signin", { email, password: PASSWORD }).expect(401);
  });

  it("ignores the password of another person's later sign-up", async () => {
    const { email } = await startSignUp();
    await signUp(email, OTHER_PASSWORD).expect(202);
    await api.confirmCode(email).expect(200);
    await api.guest.post("/auth/signin", { email, password: OTHER_PASSWORD }).expect(401);
  });

  it("leaves an existing account's password and tokens alone until confirmed", async () => {
    const account = await api.createAccount();
    await signUp(account.email, OTHER_PASSWORD).expect(202);
    await account.get("/entitlement").expect(200);
    await api.guest.post("/auth/signin", { email: account.email, password: PASSWORD }).expect(200);
  });

  it("responds identically for known and unknown addresses", async () => {
    const known = await signUp((await api.createAccount()).email);
    await signUp(createEmail()).expect(known.status, known.body);
  });

  it("leads the owner of a known address back to the same account", async () => {
    const { id, email } = await api.createAccount();
    await signUp(email);
    expect(api.getLatestMail(email).text).toContain("You already have an account");
    expect((await api.confirmCode(email)).body.user.id).toBe(id);
  });

  it("ignores case, spaces and full-width forms in the address and the code", async () => {
    await signUp(" Ｈana.Sato @Example.TEST\n").expect(202);
    const code = api.getMailedCode("hana.sato@example.test");
    const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)} `;
    await api.confirmCode("HANA.SATO@example.test", { code: typedCode }).expect(200);
  });

  it.each([
    "short",
    "x".repeat(129),
    "password",
    "Password123",
    "12345678",
    "aaaaaaaaa",
    "sumizora1",
  ])("refuses the password %s beside its field", async (password) => {
    const { body } = await signUp(createEmail(), password).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual(["password"]);
  });

  it.each([
    "hana",
    "hana@example",
    "a@example.test,b@example.test",
    "a@example.test\r\nBcc: b@example.test",
  ])("refuses the address %j beside its field", async (email) => {
    expect(Object.keys((await signUp(email).expect(400)).body.fieldErrors)).toEqual(["email"]);
  });

  it("sets one password with a code, even in parallel", async () => {
    const { email } = await startSignUp();
    const responses = await runInParallel(3, (index) =>
      api.confirmCode(email, { password: `${PASSWORD} ${index}` }),
    );
    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
  });

  it("refuses a redeemed code with another password", async () => {
    const { email } = await startSignUp();
    await api.confirmCode(email).expect(200);
    await api.confirmCode(email, { password: OTHER_PASSWORD }).expect(400);
  });

  it("accepts a repeated confirmation, even of the last try", async () => {
    const { email, wrongCode } = await startSignUp();
    await runInParallel(4, () => api.confirmCode(email, { code: wrongCode }));
    const { body } = await api.confirmCode(email).expect(200);
    expect((await api.confirmCode(email).expect(200)).body.user).toEqual(body.user);
  });

  it("revokes no token on a repeated confirmation", async () => {
    const { email } = await startSignUp();
    const { body } = await api.confirmCode(email);
    await api.confirmCode(email).expect(200);
    await createClient(api.url, body.token).get("/entitlement").expect(200);
  });

  it("signs in each of several parallel confirmations with one password", async () => {
    const { email } = await startSignUp();
    const responses = await runInParallel(3, () => api.confirmCode(email).expect(200));
    for (const { body } of responses) {
      await createClient(api.url, body.token).get("/entitlement").expect(200);
    }
  });

  it("sends another code without the password", async () => {
    const { email } = await startSignUp();
    await api.guest.post("/auth/signup", { email }).expect(202);
    await api.confirmCode(email).expect(200);
  });

  it("mails an international domain in Punycode", async () => {
    await signUp("x@bücher.example").expect(202);
    const code = api.getMailedCode("x@xn--bcher-kva.example");
    await api.confirmCode("x@bücher.example", { code }).expect(200);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])("answers a code after %i minutes with status %i", async (minutes, status) => {
    const { email } = await startSignUp();
    advanceClock({ minutes });
    await api.confirmCode(email).expect(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])("answers a code after %i wrong guesses with status %i", async (guessCount, status) => {
    const { email, wrongCode } = await startSignUp();
    await runInParallel(guessCount, () => api.confirmCode(email, { code: wrongCode }).expect(400));
    await api.confirmCode(email).expect(status);
  });

  it("compares five of 100 parallel guesses", async () => {
    const { email, wrongCode } = await startSignUp();
    const claimAttempt = vi.spyOn(api.app.get(CodeStore), "claimAttempt");
    await runInParallel(100, () => api.confirmCode(email, { code: wrongCode }).expect(400));
    expect(claimAttempt.mock.settledResults.filter(({ value }) => value)).toHaveLength(5);
  });

  it("sends a working code again after the attempts are spent", async () => {
    const { email, wrongCode } = await startSignUp();
    await runInParallel(5, () => api.confirmCode(email, { code: wrongCode }));
    await signUp(email).expect(202);
    await api.confirmCode(email).expect(200);
  });

  it("refuses a code for an address that did not receive it", async () => {
    const { code } = await startSignUp();
    expect((await api.confirmCode(createEmail(), { code })).body.code).toBe("invalid_code");
  });
});
