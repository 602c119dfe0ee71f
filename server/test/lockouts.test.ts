import { Logger } from "@nestjs/common";
import { describe, expect, it, vi } from "vitest";

import * as codeServiceModule from "../src/auth/codes/code.service.ts";
import { environmentSchema } from "../src/config/environment.ts";
import { MailDeliveryError } from "../src/mail/mailer.ts";
import { PASSWORD, runInParallel } from "./support/api-client.ts";
import {
  advanceClock,
  createEmail,
  describeApi,
  describeInMemory,
  type TestApi,
} from "./support/test-api.ts";

const DEFAULT_CONFIG = {
  IP_RATE_LIMIT: environmentSchema.shape.IP_RATE_LIMIT.parse(undefined),
  TRUSTED_PROXIES: ["loopback"],
};

let sourceCount = 0;
const createSource = () => `2001:db8:${(++sourceCount).toString(16)}::1`;

/** Sends the public requests that name `email`, all from one source. */
function createRequester(api: TestApi, email: string, source = createSource()) {
  const post = (route: string, body = {}) =>
    api.guest.post(`/auth/${route}`, { email, ...body }).set("X-Forwarded-For", source);
  const confirm = (code = api.getMailedCode(email)) =>
    post("confirm", { code, password: PASSWORD });
  return {
    confirm,
    signUp: (password = PASSWORD) => post("signup", { password }),
    reset: () => post("reset"),
    signIn: () => post("signin", { password: PASSWORD }),
    guessPassword: () => post("signin", { password: "wrong" }),
    guessCode: () => confirm(api.getWrongCode(email)),
  };
}

/** Returns the response bodies of six wrong passwords, six resets and six wrong codes. */
async function exhaustLimits({ guessPassword, reset, guessCode }) {
  const bodies = [];
  for (const send of [guessPassword, reset, guessCode]) {
    for (let index = 0; index < 6; index++) bodies.push((await send()).body);
  }
  return bodies;
}

function countStatus(responses, status: number) {
  return responses.filter((response) => response.status === status).length;
}

describeInMemory(
  "forty pupils behind one IP address",
  (api) => {
    it("sign up, mistype and use three devices each", async () => {
      const source = createSource();
      await runInParallel(40, async () => {
        const pupil = createRequester(api, createEmail(), source);
        await pupil.signUp("password1").expect(400);
        await pupil.signUp().expect(202);
        await pupil.signUp().expect(202);
        await runInParallel(2, () => pupil.guessCode().expect(400));
        await pupil.confirm().expect(200);
        for (let device = 0; device < 3; device++) {
          await runInParallel(2, () => pupil.guessPassword().expect(401));
          await pupil.signIn().expect(200);
        }
      });
    });
  },
  DEFAULT_CONFIG,
);

describeApi(
  "an address that a stranger names",
  (api) => {
    async function createOwnerAndStranger() {
      const { email } = await api.createAccount();
      return { email, owner: createRequester(api, email), stranger: createRequester(api, email) };
    }

    it("accepts the owner's password however long the stranger goes on", async () => {
      const { owner, stranger } = await createOwnerAndStranger();
      for (let round = 0; round < 13; round++) {
        await exhaustLimits(stranger);
        await owner.signIn().expect(200);
        advanceClock({ minutes: 10 });
      }
    });

    it("mails the owner a code after hours of the stranger's resets", async () => {
      const { owner, stranger } = await createOwnerAndStranger();
      for (let hour = 0; hour < 8; hour++) {
        advanceClock({ minutes: 60 });
        await runInParallel(6, stranger.reset);
      }
      await owner.reset().expect(202);
    });

    it("keeps the owner's code valid through the stranger's resets and guesses", async () => {
      const { email, owner, stranger } = await createOwnerAndStranger();
      await owner.reset();
      const code = api.getMailedCode(email);
      await exhaustLimits(stranger);
      await owner.confirm(code).expect(200);
    });

    it("voids the stranger's code once the owner's is redeemed", async () => {
      const { owner, stranger } = await createOwnerAndStranger();
      vi.spyOn(codeServiceModule, "generateCode")
        .mockReturnValueOnce("111111")
        .mockReturnValueOnce("222222");
      await stranger.reset().expect(202);
      await owner.reset().expect(202);
      await owner.confirm("222222").expect(200);
      await stranger.confirm("111111").expect(400);
    });

    it("responds alike with and without an account", async () => {
      vi.setSystemTime(new Date());
      const { stranger } = await createOwnerAndStranger();
      const unknownBodies = await exhaustLimits(createRequester(api, createEmail()));
      expect(await exhaustLimits(stranger)).toEqual(unknownBodies);
    });

    describe("from many sources", () => {
      const guessFromSources = (email: string, count: number) =>
        runInParallel(count, () => createRequester(api, email).guessPassword());

      it("has 100 passwords checked in the hour around a window's end", async () => {
        const { email } = await api.createAccount();
        const responses = await guessFromSources(email, 1);
        for (const minutes of [59, 1, 59]) {
          advanceClock({ minutes });
          responses.push(...(await guessFromSources(email, 55)));
        }
        expect(countStatus(responses, 401)).toBe(100);
      });

      it("lets the owner in through a reset when the guesses are spent", async () => {
        const { email, owner } = await createOwnerAndStranger();
        await guessFromSources(email, 50);
        await owner.signIn().expect(429);
        await owner.reset().expect(202);
        await owner.confirm().expect(200);
        await owner.signIn().expect(200);
      });

      it("gets thirty mails a day", async () => {
        const email = createEmail();
        const responses = await runInParallel(35, () => createRequester(api, email).reset());
        expect(countStatus(responses, 202)).toBe(30);
      });

      it.each([
        [4, 200],
        [5, 400],
      ])("answers a code from a new source after %i guesses with %i", async (count, status) => {
        const { email, owner } = await createOwnerAndStranger();
        await owner.reset();
        await runInParallel(count, () => createRequester(api, email).guessCode());
        await createRequester(api, email).confirm().expect(status);
      });
    });
  },
  DEFAULT_CONFIG,
);

describeApi(
  "a source's limits",
  (api) => {
    async function requestWithFailingMailer(requester) {
      vi.spyOn(Logger.prototype, "error").mockReturnValueOnce();
      vi.spyOn(api.mailer, "sendMail").mockRejectedValueOnce(new MailDeliveryError("ECONNECTION"));
      await requester.signUp().expect(503);
    }

    it.each([
      ["guessPassword", 4],
      ["guessCode", 4],
      ["reset", 2],
    ])("allow %s %i times across all addresses", async (action, count) => {
      const source = createSource();
      const send = () => createRequester(api, createEmail(), source)[action]();
      expect(countStatus(await runInParallel(10, send), 429)).toBe(10 - count);
    });

    it("do not count a correct password as a guess", async () => {
      const owner = createRequester(api, (await api.createAccount()).email);
      for (let index = 0; index < 12; index++) await owner.signIn().expect(200);
    });

    it("do not count a mail that failed", async () => {
      const requester = createRequester(api, createEmail());
      for (let index = 0; index < 11; index++) await requestWithFailingMailer(requester);
      await requester.signUp().expect(202);
    });

    it("leave the delivered code valid when the next mail fails", async () => {
      const requester = createRequester(api, createEmail());
      await requester.signUp().expect(202);
      await requestWithFailingMailer(requester);
      await requester.confirm().expect(200);
    });
  },
  { ...DEFAULT_CONFIG, IP_RATE_LIMIT: 4 },
);
