import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Formats an ISO date or timestamp with a date-fns pattern. */
export function formatDate(isoDate: string, pattern = "d MMM yyyy"): string {
  return format(parseISO(isoDate), pattern);
}
