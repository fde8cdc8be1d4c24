export const home = {
  nextSession: 'Next session',
  myTeam: 'My team',
  myDraftTeam: 'My team · draft',
  myFamily: 'My family',
  countdown: {
    started: 'Started',
    minutes: 'Starts in {{count}} min',
    hours: 'In {{count}} hours',
    days_one: 'Tomorrow',
    days_other: 'In {{count}} days',
  },
  nextStep: {
    buildTeams: 'Build teams',
    publishTeams: 'Publish teams',
    takeAttendance: 'Take attendance',
    followLive: 'Follow live',
    seeResponses: 'See who’s coming',
  },
  duty: {
    referee: { title: 'You’re the referee', subtitle: 'See the teams' },
    timekeeper: { title: 'You’re the timekeeper', subtitle: 'Follow the blocks' },
  },
  setup: {
    title: 'Let’s set up {{division}}',
    progress: 'First steps · {{count}} of {{total}}',
    player: { title: 'Add your first player', subtitle: 'One at a time, or from a spreadsheet' },
    families: { title: 'Invite families', subtitle: 'They answer for their children in one tap' },
    session: { title: 'Create a session', subtitle: 'Just one, or every week of the term' },
  },
  trial: {
    title_one: '{{count}} player record to complete',
    title_other: '{{count}} player records to complete',
    message: '{{name}} still needs a birth year, a level and any health notes.',
    action: 'Complete the record',
  },
};
