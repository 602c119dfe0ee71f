// Every screen but Study and Welcome, which a launch opens. The web loads these after it.
export { ConfirmCodeScreen } from "@/components/auth/ConfirmCodeScreen";
export { DeleteAccountScreen } from "@/components/auth/DeleteAccountScreen";
export { ResetPasswordScreen } from "@/components/auth/ResetPasswordScreen";
export { ConstellationScreen } from "@/components/constellation/ConstellationScreen";
export { KanjiScreen } from "@/components/detail/KanjiScreen";
export { StoryScreen } from "@/components/detail/StoryScreen";
export { AboutScreen } from "@/components/profile/AboutScreen";
export { ProfileScreen } from "@/components/profile/ProfileScreen";
export { TimeZoneScreen } from "@/components/profile/TimeZoneScreen";
export { SearchScreen } from "@/components/search/SearchScreen";
export { SessionScreen } from "@/components/session/SessionScreen";
export { StatsScreen } from "@/components/stats/StatsScreen";
export { KnownScreen } from "@/components/study/KnownScreen";
export { UpgradeScreen } from "@/components/upgrade/UpgradeScreen";
export { WriteScreen } from "@/components/writing/WriteScreen";
