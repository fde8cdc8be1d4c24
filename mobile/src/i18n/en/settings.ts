export const settings = {
  title: 'Settings',
  account: 'Account',
  preferences: 'Preferences',
  language: 'Language',
  emailLanguageUnchanged:
    'Emails are still in the old language. Choose again when you have signal.',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  membersHint: 'Invitations, roles and family links',
  division: {
    section: 'Division',
    title: 'Division settings',
    hint: 'Name, team size and positions',
    name: 'Division name',
    minimum: 'Minimum players per team',
    suggestionsEnabled: { title: 'Suggest fixes', subtitle: 'When a team is below the minimum' },
    usesPositions: {
      title: 'Work by position',
      subtitle: 'Share them out and show open ones',
    },
  },
  positions: {
    title: 'Positions',
    position: 'Position {{number}}',
    add: 'Add a position',
    usePreset: 'Start from a list',
    presets: {
      simple: { title: 'Forwards and backs', names: 'Forward, Back' },
      full: {
        title: 'Full positions',
        names:
          'Prop, Hooker, Lock, Flanker, Number eight, Scrum-half, Fly-half, Centre, Wing, Fullback',
      },
    },
    removalTitle: 'Remove positions in use?',
    removalMessage_one: '{{count}} player will be left with no position.',
    removalMessage_other: '{{count}} players will be left with no position.',
  },
  profile: {
    title: 'Name and phone',
    name: 'Your name',
    phone: 'Phone (optional)',
    phoneHint: 'Only staff see it, to call you in an emergency.',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    forgotten: 'Forgotten it? Sign out and ask for a sign-in link.',
    consequence: 'Your other phones will be signed out.',
    changed: 'Password changed',
  },
  notifications: {
    title: 'Notifications',
    emails: 'Session emails',
    emailsHint: 'New, moved and cancelled sessions, and reminders',
    phone: 'On this phone',
    phoneHint: 'New sessions and block timers',
    on: 'On',
    turnOn: 'Turn on',
    prompts: {
      sessions: 'Get a notification when there’s a new session?',
      blocks: 'Get a notification when a block’s time is up?',
    },
  },
  switcher: {
    open: '{{division}}: switch division',
    title: 'Your divisions',
    onlyOne: 'Other divisions appear here when you accept their invitation.',
  },
  deactivate: {
    title: 'Deactivate account',
    heading: 'Leaving Ruckcall?',
    message:
      'You will be signed out of every division and can’t sign in again. Players, answers and receipts stay with the division.',
    erase: 'Also erase my name, email and phone',
    confirmTitle: 'Deactivate your account?',
    confirmMessage: 'You will be signed out and won’t be able to sign in again.',
    confirm: 'Deactivate',
  },
};
