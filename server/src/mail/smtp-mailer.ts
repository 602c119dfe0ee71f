import { createTransport } from "nodemailer";

import { type Mail, MailDeliveryError, type Mailer } from "./mailer.ts";

// A request waits for the SMTP exchange, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  private readonly transport;

  constructor(url: string, sender: string) {
    this.transport = createTransport(
      {
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: sender },
    );
  }

  async sendMail(recipient: string, mail: Mail): Promise<void> {
    try {
      await this.transport.sendMail({ ...mail, to: { name: "", address: recipient } });
    } catch (error) {
      throw new MailDeliveryError((error as NodeJS.ErrnoException).code);
    }
  }
}
