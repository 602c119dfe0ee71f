export {
  buildHeatmap,
  DAYS_PER_WEEK,
  getHeatmapStep,
  HEATMAP_STEP_MINIMUMS,
  HEATMAP_WEEK_COUNT,
  type HeatmapCell,
} from "./heatmap.ts";
export { getCurrentLevelProgress, getLevelProgress, type LevelProgress } from "./levels.ts";
export { getLearnedSeries, getSessionTimeSeries, type SeriesPoint } from "./series.ts";
export { canReadWord, canWriteKanji, countSkills } from "./skills.ts";
