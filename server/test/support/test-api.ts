import { randomUUID } from "node:crypto";
import path from "node:path";

import type { NestExpressApplication } from "@nestjs/platform-express";
import { SchedulerRegistry } from "@nestjs/schedule";
import { afterAll, afterEach, beforeAll, describe, vi } from "vitest";

import { MemoryStorageModule } from "../../../dev/server/memory/memory-storage.module.ts";
import { DevRoutesModule } from "../../../dev/server/routes/dev-routes.module.ts";
import { AccountStore } from "../../src/accounts/account.store.ts";
import { TokenService } from "../../src/auth/tokens/token.service.ts";
import type { ServerConfig } from "../../src/config/server-config.ts";
import { createApp, startListening } from "../../src/create-app.ts";
import { PostgresStorageModule } from "../../src/database/postgres-storage.module.ts";
import { hashSecret } from "../../src/hashing.ts";
import type { Mail } from "../../src/mail/mailer.ts";
import { addDays, addMinutes } from "../../src/time.ts";
import { type Client, createClient, PASSWORD } from "./api-client.ts";
import {
  createTemporaryDatabase,
  HAS_POSTGRES,
  type TemporaryDatabase,
} from "./temporary-database.ts";

const PASSWORD_HASH = await hashSecret(PASSWORD);

const TEST_CONFIG: ServerConfig = {
  HOST: "127.0.0.1",
  PORT: 0,
  CORS_ORIGINS: [],
  TRUSTED_PROXIES: [],
  IP_RATE_LIMIT: 100_000,
  ACCOUNT_RATE_LIMIT: 100_000,
  PAGES_DIRECTORY: path.resolve(import.meta.dirname, "../../../pages"),
};

/** The app on a loopback port, with a mailer that records the mails to each address. */
export class TestApi {
  app: NestExpressApplication;
  url: string;
  guest: Client;
  database?: TemporaryDatabase;
  private readonly mailsByRecipient = new Map<string, Mail[]>();
  readonly mailer = {
    sendMail: async (recipient: string, mail: Mail) => {
      this.mailsByRecipient.set(recipient, [...this.listMails(recipient), mail]);
    },
  };

  async start(storageModule = MemoryStorageModule.forRoot(), config: Partial<ServerConfig> = {}) {
    this.app = await createApp({
      config: { ...TEST_CONFIG, ...config },
      mailer: this.mailer,
      storageModule,
      extraModules: [DevRoutesModule],
    });
    // A run on the hour would overlap whichever test is in progress.
    await this.getPurgeJob().stop();
    this.url = `http://127.0.0.1:${await startListening(this.app)}`;
    this.guest = createClient(this.url);
    return this;
  }

  async stop() {
    await this.app.close();
    await this.database?.drop();
  }

  getPurgeJob() {
    return this.app.get(SchedulerRegistry).getCronJob("purge");
  }

  getLatestMail(email: string) {
    return this.listMails(email).at(-1);
  }

  getMailedCode(email: string) {
    return parseCode(this.getLatestMail(email));
  }

  /** Returns a code that differs from every code that was mailed to `email`. */
  getWrongCode(email: string) {
    const mailedCodes = this.listMails(email).map(parseCode);
    let candidate = 100_000;
    while (mailedCodes.includes(String(candidate))) candidate++;
    return String(candidate);
  }

  confirmCode(email: string, overrides: { code?: string; password?: string } = {}) {
    const code = this.getMailedCode(email);
    return this.guest.post("/auth/confirm", { email, code, password: PASSWORD, ...overrides });
  }

  /** Writes to the stores directly, because hashing a password would dominate most tests. */
  async createAccount() {
    const account = await this.app.get(AccountStore).saveCredentials({
      id: randomUUID(),
      email: createEmail(),
      passwordHash: PASSWORD_HASH,
      createdAt: new Date(),
    });
    const token = await this.app.get(TokenService).issueToken(account);
    return { id: account.id, email: account.email, token, ...createClient(this.url, token) };
  }

  async signIn(email: string, password = PASSWORD) {
    const { body } = await this.guest.post("/auth/signin", { email, password }).expect(200);
    return createClient(this.url, body.token);
  }

  private listMails(email: string) {
    return this.mailsByRecipient.get(email) ?? [];
  }
}

function parseCode(mail?: Mail) {
  return mail?.text.match(/\b\d{6}\b/)?.[0];
}

type Suite = (api: TestApi) => void;

export function describeInMemory(title: string, suite: Suite, config?: Partial<ServerConfig>) {
  describe(`${title} (in memory)`, () => {
    defineSuite(suite, (api) => api.start(MemoryStorageModule.forRoot(), config));
  });
}

export function describeOnPostgres(title: string, suite: Suite, config?: Partial<ServerConfig>) {
  describe.runIf(HAS_POSTGRES)(`${title} (PostgreSQL)`, () => {
    defineSuite(suite, async (api) => {
      api.database = await createTemporaryDatabase();
      await api.start(PostgresStorageModule.forRoot(api.database.url), config);
    });
  });
}

/** Runs `suite` once against each implementation of the stores. */
export function describeApi(title: string, suite: Suite, config?: Partial<ServerConfig>) {
  describeInMemory(title, suite, config);
  describeOnPostgres(title, suite, config);
}

function defineSuite(suite: Suite, startApi: (api: TestApi) => Promise<unknown>) {
  const api = new TestApi();
  beforeAll(async () => void (await startApi(api)));
  afterEach(() => void vi.useRealTimers());
  afterAll(() => api.stop());
  suite(api);
}

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export function advanceClock({ days = 0, minutes = 0 }) {
  vi.setSystemTime(addMinutes(addDays(new Date(), days), minutes));
}
