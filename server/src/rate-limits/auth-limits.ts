import { Inject, Injectable } from "@nestjs/common";

import { SERVER_CONFIG, type ServerConfig } from "../config/server-config.ts";
import { type RateLimit, RateLimiter } from "./rate-limiter.ts";

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const SOURCE_WINDOW_MINUTES = 15;

/** What one source may do in its window, as multiples of IP_RATE_LIMIT. */
const SOURCE_LIMIT_FACTORS = { requests: 5, guesses: 1, mails: 0.5 };

/** The address that a request names, and the source that it comes from. */
export interface Requester {
  email: string;
  source: string;
}

/**
 * The limits of the public routes. One source gets only a fraction of an address's limit, so a
 * stranger cannot use up what the address's owner needs.
 */
@Injectable()
export class AuthLimits {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly limiter: RateLimiter,
  ) {}

  countRequest(source: string): Promise<void> {
    return this.limiter.runLimited([this.getSourceLimit(source, "requests")], async () => {});
  }

  /** Only a mail that `sendMail` has sent counts. */
  limitMail({ email, source }: Requester, sendMail: () => Promise<void>): Promise<void> {
    const limits: RateLimit[] = [
      { subject: email, rule: `daily-mails:${source}`, maxHits: 10, windowMinutes: DAY_MINUTES },
      { subject: email, rule: `mails:${source}`, maxHits: 5, windowMinutes: HOUR_MINUTES },
      this.getSourceLimit(source, "mails"),
      { subject: email, rule: "daily-mails", maxHits: 30, windowMinutes: DAY_MINUTES },
    ];
    return this.limiter.runLimited(limits, sendMail);
  }

  /** Only a wrong password counts, for which `checkPassword` returns null. */
  async limitPasswordCheck<Match>(
    { email, source }: Requester,
    checkPassword: () => Promise<Match | null>,
  ): Promise<Match | null> {
    const requesterLimits: RateLimit[] = [
      {
        subject: email,
        rule: `hourly-guesses:${source}`,
        maxHits: 10,
        windowMinutes: HOUR_MINUTES,
      },
      { subject: email, rule: `guesses:${source}`, maxHits: 5, windowMinutes: 10 },
    ];
    const limits: RateLimit[] = [
      ...requesterLimits,
      this.getSourceLimit(source, "guesses"),
      // Any 60 minutes overlap at most two windows, and so hold at most 100 guesses.
      { subject: email, rule: "hourly-guesses", maxHits: 50, windowMinutes: HOUR_MINUTES },
    ];
    const match = await this.limiter.runLimited(limits, checkPassword, isWrongGuess);
    if (match) await this.limiter.resetLimits(requesterLimits);
    return match;
  }

  /** Only a wrong code counts, for which `checkCode` returns null. Each code limits its own tries. */
  limitCodeCheck<Match>({ source }: Requester, checkCode: () => Promise<Match | null>) {
    const limits = [this.getSourceLimit(source, "guesses")];
    return this.limiter.runLimited(limits, checkCode, isWrongGuess);
  }

  resetAddress(email: string): Promise<void> {
    return this.limiter.resetSubject(email);
  }

  private getSourceLimit(source: string, rule: keyof typeof SOURCE_LIMIT_FACTORS): RateLimit {
    const maxHits = Math.ceil(this.config.IP_RATE_LIMIT * SOURCE_LIMIT_FACTORS[rule]);
    return { subject: source, rule, maxHits, windowMinutes: SOURCE_WINDOW_MINUTES };
  }
}

function isWrongGuess(match: unknown): boolean {
  return match === null;
}
