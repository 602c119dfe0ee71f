import { expect } from "@playwright/test";

import { INBOX_URL } from "./environment.ts";

/** Waits until `mailCount` mails have reached `email` over SMTP, and returns the newest code. */
export async function readMailedCode(email: string, mailCount = 1): Promise<string> {
  async function listMails() {
    const mails = await (await fetch(`${INBOX_URL}/api/email`)).json();
    return mails.filter(({ to }) => to[0].address === email);
  }
  await expect.poll(listMails).toHaveLength(mailCount);
  const newestMail = (await listMails()).at(-1);
  return newestMail.subject.split(" ")[0];
}
