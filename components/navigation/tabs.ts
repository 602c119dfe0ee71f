/** In tab bar order. `icon` names an Ionicon that also has an outline form. */
export const TABS = [
  { routeName: "(study)", label: "Study", icon: "book" },
  { routeName: "(constellation)", label: "Constellation", icon: "sparkles" },
  { routeName: "(search)", label: "Search", icon: "search" },
] as const;
