export const auth = {
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters.',
  backToSignIn: 'Back to sign-in',
  haveCode: 'I have a code',
  server: {
    title: 'Find your organization',
    message: 'Enter the address of your organization’s server. Your administrator has it.',
    address: 'Server address',
    placeholder: 'https://records.example.org',
    submit: 'Continue',
    change: (address: string) => `Change server (${address})`,
  },
  signIn: {
    title: 'Welcome',
    message: 'Sign in to NGO Management. After that, it works without a connection.',
    submit: 'Sign in',
    forgot: 'Forgot password?',
    setUp: 'Set up an organization',
  },
  signedOut: {
    deactivated:
      'Your account has been deactivated. Any unsent changes are kept for your administrator.',
    expired: 'Your sign-in has expired. Sign in again; any unsent changes are kept.',
  },
  awaiting: {
    title: 'Awaiting activation',
    message:
      'You have been invited, but your account is not active yet. Activate it with the code from your administrator or your invitation e-mail.',
  },
  reset: {
    title: 'Reset your password',
    message: 'You need a one-time code to choose a new password.',
    submit: 'Request a code',
    requested: {
      mail: 'If this address has an account, a code is on its way to it.',
      'no-mail': 'Your organization does not send e-mail. Ask an administrator for a code.',
    },
  },
  activate: {
    title: 'Choose a password',
    message: 'Enter the code from your invitation or password reset.',
    code: 'Code',
    submit: 'Set password and sign in',
  },
  setup: {
    title: 'Set up your organization',
    message: 'You will be its first administrator.',
    code: 'Set-up code',
    codeHint: 'The server prints it when it starts.',
    account: 'Your account',
    name: 'Your name',
    submit: 'Create organization',
  },
  cannotOpen: 'Your records could not be opened',
  secondTab: {
    title: 'Already open in another tab',
    message:
      'Your records can be open in one tab at a time. Use the other tab, or close it to continue here.',
  },
};
