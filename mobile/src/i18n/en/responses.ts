export const responses = {
  groups: {
    session: { yes: 'Coming', no: 'Not coming', pending: 'No answer' },
    tour: { yes: 'Traveling', no: 'Not traveling', pending: 'No answer' },
  },
  answers: {
    session: { yes: 'Coming', no: 'Not coming', pending: 'No answer' },
    tour: { yes: 'Traveling', no: 'Not traveling', pending: 'No answer' },
  },
  notAnswered: 'Not answered yet',
  answeredByYou: 'Answered by you, {{day}}',
  answeredBy: 'Answered by {{name}}, {{day}}',
  closed: 'Answers are closed for this session.',
  noChildren: {
    title: 'No player is linked to you yet',
    message: 'Ask your division’s administrator to link your child.',
  },
  note: {
    open: 'Note for {{name}}',
    title: 'Add a note',
    label: 'Note for the coaches',
    placeholder: 'e.g. Arriving 10 minutes late',
  },
  remind: {
    action: 'Remind families',
    offline: 'Reminders need signal',
    sent_zero: 'None of these families can be emailed.',
    sent_one: 'Reminder sent to {{count}} family member.',
    sent_other: 'Reminder sent to {{count}} family members.',
    last: 'Last reminder: {{day}}, {{time}}',
  },
};
