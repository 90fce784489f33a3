export default {
  preview: 'How customers see you',
  edit: 'Edit profile',
  editSubtitle: 'Customers see your profile beside each of your bids.',
  saved: 'Profile saved',
  brands: 'Specialty brands',
  brandsHint: 'New-request alerts and your response rate follow these.',
  noBrands: 'With no brand chosen, you get no new-request alerts.',
  intro: 'Introduction',
  introHint: 'Say why a customer should choose you.',
  phoneHint: 'It isn’t part of the profile that customers see.',
  photo: {
    title: 'Profile photo',
    hint: 'A new photo is saved at once.',
    remove: 'Remove photo',
    removeTitle: 'Remove your photo?',
    removeDetail: 'Customers will see your profile without one.',
    failed: 'Your new photo hasn’t been uploaded.',
    seeUpload: 'See the upload',
  },
  denied: {
    title: 'Notifications are off',
    detail:
      'This phone doesn’t allow alerts from Chulgo. The app still works, and results are kept in your inbox.',
  },
  notifications: 'Notifications',
  toggle: {
    newRequest: { label: 'New requests', detail: 'For your specialty brands' },
    selection: {
      label: 'Selection results',
      detail: 'When a bid of yours wins or loses',
    },
    mail: {
      label: 'New requests by email',
      detail: 'One message at most every 10 minutes',
    },
  },
  closedApp:
    'Alerts arrive only while Chulgo is running: nothing can wake a closed app. So we also mail you selection results and review decisions.',
  closedAppNoMail:
    'Alerts arrive only while Chulgo is running: nothing can wake a closed app. We can mail selection results, review decisions and new requests only once you confirm your email.',
  language: {
    title: 'Language',
    device: 'Automatic',
    ko: '한국어',
    en: 'English',
  },
  security: 'Security and privacy',
  password: {
    title: 'Change password',
    subtitle: 'A change signs out your other devices.',
    current: 'Current password',
    done: 'Password changed',
  },
  others: {
    action: 'Sign out other devices',
    title: 'Sign out your other devices?',
    detail: 'You stay signed in on this phone.',
    confirm: 'Sign them out',
    done: 'Your other devices are signed out',
  },
};
