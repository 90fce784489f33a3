export default {
  title: 'Privacy notice',
  subtitle: 'What Chulgo keeps, why, and for how long.',
  what: {
    title: 'What we keep',
    text: 'Your name, email, phone number, dealership and brand, a photo of your employee ID, and your profile. Then your bids, templates, deals, notes and delivery photos, and a record of the networks that you sign in from. Your password is kept only as a hash.',
  },
  why: {
    title: 'Why',
    text: 'To check that you are a dealer, show your bids to customers, help you see each deal through, tell you of results, and keep your account safe.',
  },
  who: {
    title: 'Who sees it',
    text: 'Customers see your bid with your name, dealership, photo, introduction and specialty brands, through the service where they asked for quotes. One who chooses you also sees that deal’s progress and delivery photos. Our reviewers see your application and your record, and each look at your ID is logged. Other dealers never see your name or your amounts.',
  },
  choices: {
    title: 'Your choices',
    text: 'You may decline, but we can’t open an account without this data. You can correct your details in the app, and delete your account there whenever no deal is live.',
  },
  howLong: 'How long',
  idCard: { what: 'Your ID photo', until: 'Erased {{days}} after approval.' },
  abandonedApplication: {
    what: 'An unfinished application',
    until: 'Erased after {{days}}.',
  },
  customerData: {
    what: 'A customer’s contact, notes and photos',
    until: 'Erased {{days}} after the deal ends.',
  },
  unattachedUpload: {
    what: 'A photo that was never used',
    until: 'Erased after {{days}}.',
  },
  suspensionMark: {
    what: 'Hashes that recognise a suspended account',
    until: 'Erased {{days}} after that account is deleted.',
  },
  theRest: 'Your other personal data is erased when you delete your account.',
  contact: 'Questions about your data',
};
