export const accounts = {
  signIn: {
    title: 'The street is your gym.',
    subtitle: 'Find the bars near you, log every set and put your skills on the board.',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
    email: 'Use e-mail',
    guest: 'Look around',
    consent: 'By signing in, you accept our terms.',
  },
  email: {
    signInTitle: 'Sign in by e-mail',
    linkTitle: 'Link an e-mail address',
    address: 'E-mail address',
    addressHint: 'We send you a 6-digit code. No password needed.',
    sendCode: 'Send me a code',
    codeSent: 'We sent a code to {{email}}.',
    code: '6-digit code',
    newCode: 'Get a new code',
  },
  onboarding: {
    progress: 'Step {{step}} of {{total}}',
    finish: 'Find my park',
    level: {
      title: 'Where are you starting?',
      message: 'We use your level to pick your first plan.',
    },
    goals: { title: 'What are you after?', message: 'Pick as many as you like.' },
    preferences: { title: 'Make it yours', message: 'You can change all this later in Settings.' },
    permissions: {
      title: 'Two last things',
      message: 'Both are optional: skip either and Traction still works.',
    },
  },
  profile: {
    edit: 'Edit profile',
    changePhoto: 'Change photo',
    name: 'Your name',
    nameHint: 'Shown on leaderboards and in the feed.',
    level: 'Your level',
    goals: 'Your goals',
    levels: {
      beginner: 'Working towards my first pull-ups',
      intermediate: '8 pull-ups and 12 dips are no problem',
      advanced: 'Muscle-ups done, chasing levers',
    },
    goalHints: {
      strength: 'Harder moves, heavier loads',
      skills: 'Muscle-up, handstand, front lever',
      endurance: 'More reps, shorter rests',
      weight: 'Full-body work that burns',
    },
  },
  permissions: {
    granted: 'Turned on',
    denied: 'Off. You can turn it on in your phone’s settings.',
    location: {
      title: 'Location',
      reason: 'See the parks around you and check in. We never store your position.',
      action: 'Turn on location',
    },
    notifications: {
      title: 'Notifications',
      reason: 'Know when your rest is over, a record is validated or an event is about to start.',
      action: 'Turn on notifications',
    },
  },
  suspended: {
    title: 'Account suspended',
    message:
      'A moderator has suspended your account. Your data is kept, and you can still export or delete it.',
    reason: 'Reason',
    contest: 'Contest this decision',
  },
} as const;
