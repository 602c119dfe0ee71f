import {
  forecastDayCount,
  getDateOfEpochDay,
  getEpochDay,
  getGoalOutlook,
  type LocalDate,
} from "@sumizora/core";

import { formatDate } from "@/services/format-date";

import type { Forecast } from "./useLevelGoal";

/** Beyond this, a forecast is given to the month. */
const MAX_EXACT_DAYS = 45;
const MAX_FORECAST_YEARS = 10;
const MAX_FORECAST_DAYS = MAX_FORECAST_YEARS * 365;

export function getFinishDate({ today, lessonCount, pace }: Forecast): LocalDate {
  const dayCount = Math.min(MAX_FORECAST_DAYS, forecastDayCount(lessonCount, pace));
  return getDateOfEpochDay(getEpochDay(today) + dayCount);
}

export function describeForecast(forecast: Forecast): string {
  const { pace, needsLearnNext, needsSubscription } = forecast;
  const basis = pace.isMeasured ? "At your pace" : `At ${pace.dailySize} items a day`;
  const clauses = [
    `${basis} you finish ${describeFinishTime(forecast)}`,
    needsSubscription && "with a subscription",
    needsLearnNext && "if you choose Learn next",
  ];
  return `${clauses.filter(Boolean).join(", ")}.`;
}

export function describeOutlook(goalDate: LocalDate, forecast: Forecast): string {
  const outlook = getGoalOutlook(goalDate, forecast);
  const date = formatNearDate(goalDate, "d MMMM", forecast.today);
  switch (outlook.status) {
    case "on-track":
      return `You’re on track for ${date}.`;
    case "reachable":
      return forecast.pace.isMeasured
        ? `${outlook.dailySize} items every day would make it by ${date}.`
        : `${outlook.dailySize} items every day would make it by ${date}, at a typical pace.`;
    case "unreachable":
      return `No session size covers them all by ${date}, but every kanji you learn counts.`;
    case "expired":
      return "Pick a new date whenever you like.";
  }
}

function describeFinishTime(forecast: Forecast): string {
  const { today, lessonCount, pace } = forecast;
  const dayCount = forecastDayCount(lessonCount, pace);
  if (dayCount > MAX_FORECAST_DAYS) return `in over ${MAX_FORECAST_YEARS} years`;
  return dayCount > MAX_EXACT_DAYS
    ? `in ${formatNearDate(getFinishDate(forecast), "MMMM", today)}`
    : `around ${formatNearDate(getFinishDate(forecast), "d MMMM", today)}`;
}

/** Adds the year unless it is the current one. */
function formatNearDate(date: LocalDate, pattern: string, today: LocalDate): string {
  const isThisYear = formatDate(date, "yyyy") === formatDate(today, "yyyy");
  return formatDate(date, isThisYear ? pattern : `${pattern} yyyy`);
}
