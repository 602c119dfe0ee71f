import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { OperatorError } from "@sumizora/server/config/operator-error.ts";
import { MailDev } from "maildev";

const LOOPBACK_IP = "127.0.0.1";

/** Starts an SMTP server that delivers to a web inbox. A port of 0 is assigned by the system. */
export async function startInbox(ports: { smtp: number; web: number }) {
  const mailDirectory = await mkdtemp(path.join(tmpdir(), "sumizora-inbox-"));
  const mailDev = new MailDev({
    ...ports,
    ip: LOOPBACK_IP,
    webIp: LOOPBACK_IP,
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await mailDev.start().catch((error: Error) => {
    throw new OperatorError(`Cannot listen on DEV_SMTP_PORT and DEV_INBOX_PORT: ${error.message}`);
  });
  return {
    smtpServer: smtp,
    smtpUrl: `smtp://${LOOPBACK_IP}:${smtp.getAddress().port}`,
    webUrl: `http://${LOOPBACK_IP}:${api?.getAddress()?.port}`,
    async stop() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true });
    },
  };
}
