export function setup() {
  if (process.env.DATABASE_URL) return;
  if (process.env.CI === "true")
    throw new Error("CI requires DATABASE_URL for the PostgreSQL tests.");
  console.warn("DATABASE_URL is not set, so the PostgreSQL half of the API tests is skipped.");
}
