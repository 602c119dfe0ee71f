/** In tab bar order. `icon` names an Ionicon that also has an outline form. */
export const TABS = [
  { routeName: "(study)", label: "Study", icon: "book" },
  { routeName: "(constellation)", label: "Constellation", icon: "sparkles" },
  { routeName: "(search)", label: "Search", icon: "search" },
  { routeName: "(stats)", label: "Stats", icon: "stats-chart" },
  { routeName: "(profile)", label: "Profile", icon: "person-circle" },
] as const;
