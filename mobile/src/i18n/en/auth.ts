export const auth = {
  tagline: 'Teams ready before the whistle.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  email: 'Email',
  password: 'Password',
  emailLink: 'Email me a sign-in link',
  haveLink: 'I have a link',
  newHere: 'New here? Ask your division’s administrator for an invitation.',
  backToSignIn: 'Back to sign-in',
  refusalAdvice: 'Check your email and password, or ask for a sign-in link.',
  linkSent: {
    title: 'Check your email',
    message: 'If {{email}} belongs to a member, a link is on its way. It works for 30 minutes.',
  },
  expired: {
    title: 'Please sign in again',
    message: 'Any unsent changes are safe, and go out when you do.',
  },
  accessEnded: {
    title: 'Your access has ended',
    message: 'The division’s data and any unsent changes were removed from this phone.',
  },
  unsent: {
    title_one: 'Discard {{count}} unsent change?',
    title_other: 'Discard {{count}} unsent changes?',
    message_one: 'It is saved only on this phone, and will be lost if you continue.',
    message_other: 'They are saved only on this phone, and will be lost if you continue.',
  },
  pasteLink: {
    title: 'Use your link',
    subtitle: 'Copy the link from your invitation or sign-in email.',
    label: 'Link',
    invalid: 'That isn’t a Ruckcall link. Copy the whole address.',
  },
  magic: {
    title: 'Sign in with your link',
    replacesSignIn: 'You are already signed in. This switches to the link’s account and division.',
    refusalAdvice:
      'A link works only once. Ask for a new sign-in link, or for your invitation to be resent.',
    signedIn: 'You’re signed in.',
    setPassword: 'New password',
  },
  welcome: {
    title: 'Welcome to {{division}}',
    subtitle: 'Tell the division who you are.',
    password: 'Choose a password',
    submit: 'Get started',
  },
};
