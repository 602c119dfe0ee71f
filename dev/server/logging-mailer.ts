import type { Mail, Mailer } from "@sumizora/server/mail/mailer.ts";

/** Prints the subject of each mail, which holds its code, and passes the mail on. */
export class LoggingMailer implements Mailer {
  constructor(private readonly mailer: Mailer) {}

  sendMail(recipient: string, mail: Mail): Promise<void> {
    console.log(`Mail to ${recipient}: ${mail.subject}`);
    return this.mailer.sendMail(recipient, mail);
  }
}
