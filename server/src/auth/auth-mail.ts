import { CODE_LIFETIME_MINUTES } from "@sumizora/core";

import type { Mail } from "../mail/mailer.ts";
import { renderMail } from "../mail/render-mail.ts";

function createCodeMail(code: string, heading: string, introduction: string): Mail {
  return renderMail({
    subject: `${code} is your Sumizora code`,
    heading,
    introduction,
    code,
    footnote:
      `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Keep it to yourself. ` +
      "If you didn't ask for it, ignore this email and nothing will change.",
  });
}

export function createWelcomeMail(code: string): Mail {
  return createCodeMail(
    code,
    "Welcome to Sumizora",
    "Enter this code in the app to finish creating your account. Your first kanji is waiting.",
  );
}

export function createExistingAccountMail(code: string): Mail {
  return createCodeMail(
    code,
    "You already have an account",
    "You can sign in with your current password. Or enter this code in the app to switch to " +
      "the password you just chose. Either way, your progress is kept.",
  );
}

export function createResetMail(code: string): Mail {
  return createCodeMail(
    code,
    "Reset your password",
    "Enter this code in the app to set a new password. Your progress is kept, and your other " +
      "devices will ask you to sign in again.",
  );
}

export function createUnknownAccountMail(): Mail {
  return renderMail({
    subject: "About your Sumizora password",
    heading: "There's no account for this address",
    introduction:
      "Someone asked to reset a Sumizora password for this address, but it has no account. " +
      "If that was you, try another address that you use, or create an account in the app.",
    footnote: "If it wasn't you, you can ignore this email.",
  });
}
