export const auth = {
  tagline: 'Review, mark up and approve your cuts.',
  sessionEnded:
    'Your session has ended. Sign in again to carry on where you were. Unsent changes are kept.',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  passwordHint: 'At least {{count}} characters.',
  signIn: 'Sign in',
  signOut: 'Remove this account from the device',
  emailLink: 'Email me a sign-in link',
  forgotPassword: 'Forgot password?',
  newHere: 'New here?',
  createAccount: 'Create an account',
  backToSignIn: 'Back to sign-in',
  sendCode: 'Email me a code',
  signUp: {
    title: 'Create an account',
    message: "Enter your email and we'll send you a code to confirm it.",
  },
  resetPassword: {
    title: 'Reset your password',
    message:
      "Enter your email and we'll send you a code. Then you can choose a new password.",
  },
  code: {
    title: 'Check your email',
    message:
      'If {{email}} can use this server, a link and a 6-digit code are on their way. They work for 15 minutes.',
    label: 'Code',
    submit: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    help: 'Nothing arrived? Look in your spam folder, or ask your admin to invite this address.',
  },
  profile: {
    title: 'Welcome to Circletake',
    message: 'Your name appears on your comments and approvals.',
    name: 'Your name',
    password: 'Password (optional)',
    passwordHint:
      'At least {{count}} characters. Without one, you sign in with an emailed link.',
    submit: 'Get started',
    useAnotherAddress: 'Use another email',
  },
  newPassword: {
    title: 'Choose a new password',
    message: 'Your other devices will be signed out.',
    label: 'New password',
    submit: 'Save password',
    skip: 'Not now',
  },
  server: {
    label: 'Server',
    notSet: 'Choose a server',
    row: 'Server: {{name}}',
    address: 'Server address',
    placeholder: 'review.example.com',
    hint: "The address of your team's Circletake server. It's in your invitation.",
    connect: 'Connect',
    invalid: 'Enter an address such as review.example.com.',
    notFound:
      'No Circletake server answers at that address. Check it and your connection.',
    firstMessage:
      'Each team runs its own Circletake server. Enter its address to sign in.',
  },
  link: {
    title: 'Sign in to Circletake',
    message: 'This link signs you in to {{server}}.',
    foreignServer:
      "Continue only if that is your team's server and you asked for this link.",
    replacesAccount:
      "You're signed in as {{email}}. Continuing switches to the account that this link was sent to.",
    continueHere: 'Continue in this browser',
    continueToServer: 'Sign in to {{server}}',
    openApp: 'Open in the app',
    invalidTitle: 'This link is incomplete',
    invalidMessage: 'Open it again from the email, or ask for a new one.',
  },
} as const;
