/**
 * Returns the name, code and stack frames of `error`. Its message is omitted, because database
 * and SMTP messages quote addresses and other request data.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
  const { code, parent } = error as { code?: string; parent?: { code?: string } };
  const title = [error.name, code ?? parent?.code].filter(Boolean).join(" ");
  const frames = error.stack?.replace(error.message, "").match(/^ +at .+$/gm) ?? [];
  return [title, ...frames].join("\n");
}
