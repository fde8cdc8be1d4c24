export const DUTIES = [
  { duty: 'referee', field: 'refereeId', icon: 'flag-outline', tab: 'teams' },
  { duty: 'timekeeper', field: 'timekeeperId', icon: 'stopwatch-outline', tab: 'live' },
] as const;
