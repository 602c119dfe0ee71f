export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  /** Rejects with MailDeliveryError when the mail was not accepted for delivery. */
  abstract sendMail(recipient: string, mail: Mail): Promise<void>;
}

export class MailDeliveryError extends Error {
  override readonly name = "MailDeliveryError";

  /** `code` is the transport's error code, such as EAUTH. */
  constructor(readonly code?: string) {
    super("The mail server did not accept the mail");
  }
}
