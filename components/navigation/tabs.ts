/**
 * In tab bar order. `icon` names an Ionicon that also has an outline form. iOS shows `sfSymbol`.
 * A link to a page that the tabs share opens in the tab whose `routeName` sorts first.
 */
export const TABS = [
  { routeName: "(home)", label: "Study", icon: "book", sfSymbol: "book.fill" },
  { routeName: "(sky)", label: "Constellation", icon: "sparkles", sfSymbol: "sparkles" },
  { routeName: "(search)", label: "Search", icon: "search", sfSymbol: "magnifyingglass" },
  { routeName: "(stats)", label: "Stats", icon: "stats-chart", sfSymbol: "chart.bar.fill" },
  {
    routeName: "(profile)",
    label: "Profile",
    icon: "person-circle",
    sfSymbol: "person.circle.fill",
  },
] as const;
