import type { Mail } from "./mailer.ts";

/** These values are inserted into HTML unescaped, so none may come from a request. */
interface MailContent {
  subject: string;
  heading: string;
  introduction: string;
  code?: string;
  footnote: string;
}

export function renderMail({ subject, heading, introduction, code, footnote }: MailContent): Mail {
  const text = [heading, introduction, code, footnote, "Sumizora"].filter(Boolean).join("\n\n");
  const codeHtml = code
    ? `<p style="margin:24px 0;padding:16px;border-radius:16px;background:#1A2254;color:#FFF1CC;
        font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`
    : "";
  const html = `<!doctype html>
<html lang="en-GB">
  <body style="margin:0;padding:24px 16px;background:#F2F2F7;color:#111114;
      font:17px/1.45 -apple-system,'Segoe UI',Roboto,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:28px;border-radius:24px;background:#FFFFFF">
      <p style="margin:0;color:#66666D;font-weight:600">Sumizora <span lang="ja">墨空</span></p>
      <h1 style="margin:8px 0 16px;font-size:26px;line-height:1.2">${heading}</h1>
      <p>${introduction}</p>
      ${codeHtml}
      <p style="margin-bottom:0;color:#66666D;font-size:15px">${footnote}</p>
    </div>
  </body>
</html>`;
  return { subject, text, html };
}
