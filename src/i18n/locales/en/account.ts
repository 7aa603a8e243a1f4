import type * as tr from '../tr/account';
import { privacy } from './privacy';

export const account: typeof tr.account = {
  fields: {
    displayName: 'Full name',
    displayNameHint: 'Readings show your initials; only the organiser sees your full name.',
    email: 'E-mail',
    password: 'Password',
    newPasswordHint: 'At least 8 characters.',
    phone: 'Phone',
    phoneHint: 'Filled in for you when you order a book.',
  },
  privacy,
  roles: { member: 'Foundation member', staff: 'Staff' },
  signIn: {
    title: 'Sign in',
    introduction: 'Sign in to join readings and order books.',
    register: 'Create an account',
    withCode: 'Use a code sent by e-mail',
    forgotPassword: 'Forgot password?',
  },
  register: {
    title: 'New account',
    submit: 'Create account',
    noticeSummary: 'How we use your data',
    acknowledgement: 'I have read the privacy notice.',
    consent:
      'I give my explicit consent for data that may reveal my religious belief and foundation membership (group readings, reading history and orders) to be processed for these services and stored on servers abroad.',
    completeTitle: 'Finish registering',
    completeIntroduction:
      'Your registration with {{email}} was interrupted. Confirm your details to continue.',
    completeSubmit: 'Finish registration',
  },
  resetPassword: {
    title: 'Reset password',
    introduction: 'Enter your e-mail address and we will send a link for choosing a new password.',
    submit: 'Send link',
    sentTitle: 'Check your e-mail',
    sentMessage:
      'If {{email}} has an account, the link is on its way. If you cannot see it, look in your spam folder.',
    backToSignIn: 'Back to sign-in',
  },
  signInCode: {
    title: 'Sign in with a code',
    introduction: 'No password needed. We will send a 6-digit code to your e-mail address.',
    send: 'Send code',
    sent: 'If {{email}} has an account, the code is on its way. If you cannot see it, look in your spam folder.',
    code: 'Sign-in code',
    codeHint: 'The code is valid for {{minutes}} minutes.',
    resend: 'Send a new code',
    resent: 'A new code was sent',
    mailSubject: 'Your Rahle sign-in code',
    mailText:
      'Your sign-in code: {{code}}\n\nIt is valid for {{minutes}} minutes and works once. Do not share it with anyone.\n\nIf you did not ask for this code, ignore this message.',
    mailPasswordNotice:
      'Your address is not verified yet, so using this code cancels your password and signs out your other devices. You can set a new password with “Forgot password?”.',
  },
  verification: {
    title: 'Verify your e-mail address',
    message: 'Open the link sent to {{email}}.',
    check: 'I’ve verified it',
    resend: 'Send again',
    resent: 'Verification link sent',
    verified: 'Your e-mail address is verified',
    notVerified: 'Your address is not verified yet. Open the link in the e-mail.',
  },
  profile: {
    guestTitle: 'Welcome',
    guestMessage:
      'Sign in to join readings, order books and pick up where you left off on any device.',
    edit: 'Edit my details',
    editTitle: 'My details',
    staffArea: 'Staff area',
    orders: 'My orders',
    sayings: 'Sayings',
    settings: 'Settings',
    notifications: 'Notifications',
    support: 'Help and information',
    accountSection: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your sections and orders stay in your account. Prayer times and downloaded books keep working.',
  },
  membership: {
    title: 'Foundation membership',
    explanation:
      'Foundation members start readings. If you are a member or would like to become one, contact the foundation’s staff and give them your account’s e-mail address ({{email}}).',
    writeMessage: 'Write to the staff',
  },
  language: { title: 'Language', system: 'Same as phone', tr: 'Türkçe', en: 'English' },
  feedback: {
    title: 'Feedback',
    introduction:
      'Share a comment, a suggestion or a problem. The foundation’s staff will read it.',
    label: 'Your message',
    characterCount: '{{length}} / {{maxLength}}',
    signedInNote: 'Your name and e-mail address go with your message, so that we can reply.',
    guestNote: 'Your message is anonymous. If you would like a reply, say how we can reach you.',
    submit: 'Send',
    sent: 'Thank you, your message was sent',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    description:
      'Group readings, prayer times, holy days and the foundation’s publications in one place. No advertising, and no donations are collected.',
    data: 'Data',
    design: 'Typefaces and icons',
    libraries: 'Open-source libraries',
    licenceText: 'Open the licence text',
    cities: 'Cities and coordinates (selected and adapted)',
    districts: 'Province and district names',
  },
  deletion: {
    action: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your account will be deleted in {{days}} days, on {{date}}. Until then you can use it and change your mind.',
    personalData:
      'Your name, contact details, favourites, bookmarks, reading history and messages are deleted.',
    readings:
      'Your unfinished sections become free. Your name and the intentions you wrote are removed from readings.',
    orders:
      'Your orders are kept without your name, as the law requires. An order on its way keeps its address until delivery.',
    confirmation: 'We will e-mail you when it is done.',
    confirm: 'Request deletion',
    requested: 'Request received. You can cancel it until {{date}}.',
    pending: 'Your account will be deleted on {{date}}.',
    cancel: 'Cancel deletion',
    cancelled: 'Your deletion request was cancelled',
    mailSubject: 'Your Rahle account has been deleted',
    mailText:
      'Your Rahle account and personal data have been deleted.\n\nAny orders are kept without your name, as the law requires. The address on an order not yet delivered is removed when that order ends.\n\nYou can create a new account at any time.',
  },
  members: {
    title: 'Members',
    search: 'Search by e-mail address',
    currentHolders: 'Members and staff',
    unverified: 'Not verified',
    unverifiedMessage: 'This person cannot be given a role until they verify their e-mail address.',
    memberDescription: 'Starts and runs readings',
    staffDescription: 'Manages content, orders and members',
    ownStaffWarning: 'You are removing your own staff role and will lose access to the staff area.',
    saved: 'Roles saved',
    notFoundTitle: 'No account has this address',
    notFoundMessage: 'Check the address. The person must first create an account in the app.',
  },
  inbox: {
    title: 'Feedback and reports',
    open: {
      label: 'Open',
      emptyTitle: 'No open messages',
      emptyMessage: 'Users’ feedback and reported readings appear here.',
    },
    resolved: {
      label: 'Done',
      emptyTitle: 'No messages marked done',
      emptyMessage: 'Messages that you mark done are kept here.',
    },
    kinds: { feedback: 'Feedback', report: 'Reported reading' },
    guest: 'Guest',
    noReason: 'No reason was given.',
    openReading: 'View reading',
    reply: 'Reply',
    resolve: 'Mark done',
    reopen: 'Reopen',
  },
};

export const accountErrors: typeof tr.accountErrors = {
  invalidDisplayName: 'Enter your full name (2–60 characters).',
  passwordRequired: 'Enter your password.',
  passwordLength: 'Your password must be 8–128 characters long.',
  weakPassword: 'This password is not strong enough. Choose a longer one.',
  wrongCredentials: 'The e-mail address or password is wrong.',
  emailInUse: 'This address already has an account. Sign in, or reset your password.',
  accountDisabled: 'This account has been disabled. Please contact the foundation.',
  accountDeleted: 'This account has been deleted.',
  noticeNotAcknowledged: 'Read the privacy notice and tick the box to continue.',
  consentRequired:
    'An account needs your explicit consent. Prayer times and books work without an account.',
  signInCodeFormat: 'Enter the 6-digit code from the e-mail.',
  wrongSignInCode: 'The code is wrong or no longer valid. Check it, or ask for a new one.',
  signInCodeLimit:
    'Too many codes were requested for this address today. You can sign in by resetting your password.',
  feedbackLength: 'Your message must be 10–2000 characters long.',
  reportReasonLength: 'The reason can be at most 2000 characters long.',
  feedbackLimit: 'Too many messages were sent in a short time. Try again in an hour.',
  roleNeedsVerifiedEmail: 'Only accounts with a verified e-mail address can be given a role.',
  lastStaffAccount: 'This is the last staff account. Make someone else staff first.',
  linkNotOpened: 'No app was found to open the link.',
};
