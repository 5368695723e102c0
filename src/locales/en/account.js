export default {
  title: 'Account',
  noServer: {
    title: 'Sync is not available',
    message:
      'This version of Lintel was built without a server address. Everything else works, and your projects stay on this device.',
  },
  signIn: {
    title: 'Your projects on every device',
    message:
      'Sign in to save the projects on this device to your account, and to open them on another phone or on the web.',
    expiredTitle: 'Sign in again',
    expiredMessage:
      'Your session has ended, so sync is off. Your projects and changes are safe on this device.',
    email: 'Email',
    emailPlaceholder: 'name@example.com',
    emailHint: 'No password: we email you a 6-digit code.',
    sendCode: 'Send code',
    hasCode: 'I already have a code',
    optional: 'An account is optional. Everything else works without one.',
  },
  code: {
    title: 'Check your email',
    message:
      'Enter the code sent to {{email}}. It lasts {{minutes}} minutes. If it does not arrive, look in your spam folder.',
    label: '6-digit code',
    submit: 'Sign in',
    incomplete: 'Enter all 6 digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'A new code is on its way.',
    changeEmail: 'Use another email',
  },
  lockout: {
    title: 'Too many wrong codes',
    message:
      'Sign-in is locked for {{email}}. Devices that are already signed in keep working.',
    countdown: 'Try again in {{time}}',
    ended: 'You can try again now, with a new code.',
  },
  sync: {
    title: 'Sync',
    on: 'Sync is on',
    onHint: 'Changes are saved to your account.',
    off: 'Sync is off',
    offHint: 'Changes stay on this device.',
    lastSync: 'Last sync',
    never: 'Not yet',
    now: 'Sync now',
    waiting: 'Waiting to sync',
    projectCount_one: '{{count}} project',
    projectCount_other: '{{count}} projects',
    imageCount_one: '{{count}} image',
    imageCount_other: '{{count}} images',
  },
  states: {
    off: 'Not syncing',
    syncing: 'Syncing…',
    offline: 'Offline',
    failed: 'Sync will retry',
    incomplete: 'Not everything is synced',
    waiting: 'Changes waiting',
    current: 'Up to date',
  },
  problems: {
    tooLarge: '“{{name}}” is not synced: a project cannot be larger than 5 MB.',
    accountFull:
      '“{{name}}” is not synced: your account has reached its 500 MB. Delete projects or 3D snapshots that you no longer need, then tap Sync now.',
    refused: 'The server did not accept “{{name}}”. It is safe on this device.',
    invalid:
      'The version of “{{name}}” in your account cannot be read, so it was not loaded on this device.',
    imageAccountFull:
      'Some images are not synced: your account has reached its 500 MB. Delete projects or 3D snapshots that you no longer need, then tap Sync now.',
    imageRefused:
      'The server did not accept some images. They are safe on this device.',
  },
  notices: {
    expired: 'Sync is off. Sign in again to turn it back on.',
    problems: 'Some of your work is not synced.',
    details: 'Details',
    conflict:
      'A project was edited in one place, and changed or deleted in another. The earlier edit is kept, marked “conflict”. Check it, then rename or delete it.',
    conflictCopy:
      'Changed in two places. The other version is kept as “{{name}}”.',
    openCopy: 'Open',
    updateApp: 'Update Lintel to open',
  },
  otherAccount: {
    message_one:
      '{{count}} project on this device comes from another account and is not synced with yours.',
    message_other:
      '{{count}} projects on this device come from another account and are not synced with yours.',
    action: 'Review',
    title: 'Add to your account?',
    hint: 'The projects that you tick are saved to {{email}}.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your projects stay on this device, where anyone who uses it can open them.',
    pending:
      'Some changes are not synced yet. They will be sent when you sign in again here.',
  },
  delete: {
    action: 'Delete account and cloud data',
    title: 'Delete your account?',
    message:
      'This permanently removes {{email}} with all its projects and images from the server, and signs out every device. Your projects are downloaded first and stay on this device.',
    confirm: 'Delete account',
    failed: 'The deletion did not finish. {{cause}}',
    unreadable:
      'Not every project could be downloaded. Confirm again to delete the account anyway.',
    done: 'Account deleted. Your projects are still on this device.',
  },
  pages: {
    title: 'Your data',
    privacy: 'Privacy policy',
    'delete-account': 'How account deletion works',
  },
  errors: {
    invalidEmail: 'Enter an email address, such as name@example.com.',
    wrongCode_one: 'That code is wrong or has expired. {{count}} try left.',
    wrongCode_other: 'That code is wrong or has expired. {{count}} tries left.',
    rateLimited_one: 'Too many requests. Try again in {{count}} minute.',
    rateLimited_other: 'Too many requests. Try again in {{count}} minutes.',
    mailFailed:
      'The email could not be sent. Check the address, or try again later.',
    unauthorized: 'Your session has ended. Sign in again.',
    unreachable:
      'The server cannot be reached. Check your connection. Your projects are safe on this device.',
    serverError:
      'The server has a problem. Try again later. Your projects are safe on this device.',
  },
  mail: {
    subject: '{{code}} is your Lintel sign-in code',
    text: 'Enter this code in Lintel to sign in:\n\n{{code}}\n\nIt works once and lasts {{minutes}} minutes. Do not give it to anyone.\n\nIf you did not ask for it, you can ignore this email.\n',
  },
};
