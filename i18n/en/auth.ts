import { limits } from '@chulgo/domain';

export default {
  tagline: 'New-car customers for dealers, from quote to delivery.',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: `At least ${limits.passwordMin} characters.`,
  signIn: 'Sign in',
  method: {
    label: 'How to sign in',
    password: 'With password',
    code: 'With a code',
  },
  forgot: 'Forgot your password?',
  sessionEnded:
    'Your session has ended. Sign in again to carry on. Unsent work is kept.',
  code: {
    label: 'Six-digit code',
    send: 'Send code',
    resend: 'Resend',
    resent: 'A new code is on its way',
    sent: 'If this address is confirmed on an account, we have mailed it a code.',
    forReviewer: 'Reviewers also need the code that we have just mailed.',
  },
  signUp: {
    title: 'Sign up',
    subtitle: 'Step 1 of 2. Have your employee ID ready for the next.',
    consent: 'I agree to the privacy notice',
    readNotice: 'Read the privacy notice',
    action: 'Create account',
  },
  reset: {
    title: 'Reset password',
    subtitle: 'We mail you a code. A reset signs out all your devices.',
    action: 'Set new password',
    done: 'Password changed. Sign in with the new one.',
  },
  confirm: {
    title: 'Confirm your email',
    detail:
      'Enter the code that we mailed to {{email}} so that you can get results by mail and reset your password.',
    action: 'Confirm',
    done: 'Email confirmed',
  },
  correct: {
    open: 'Wrong address?',
    title: 'Correct your email',
    detail: 'We will mail a new code to this address.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Chulgo?',
    unsent:
      'Some drafts, ticks or photos on this phone haven’t been sent. They will be lost.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    detail:
      'Your open bids are withdrawn, and your personal data and photos are erased. This can’t be undone.',
    liveDeals:
      'A customer is still waiting on you. Each live deal must be delivered or cancelled first.',
    done: 'Your account has been deleted',
  },
};
