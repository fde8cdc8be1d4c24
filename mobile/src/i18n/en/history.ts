export const history = {
  title: 'Season attendance',
  open: 'Attendance',
  average: 'This season',
  overSessions_one: 'attended {{count}} session',
  overSessions_other: 'on average over {{count}} sessions',
  seasonRate: '{{count}} of {{total}} this season',
  noPlayerSessions: 'No attendance has been taken since they joined.',
  missedLastThree: 'Missed the last three',
  nobodyMissed: 'Everyone has been to one of them',
  export: 'Export as a spreadsheet',
  fileName: 'attendance.csv',
  empty: {
    title: 'No attendance yet',
    message: 'Take attendance at a session and the season starts here.',
  },
};
