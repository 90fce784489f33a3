export default {
  name: 'Name',
  nameHint: 'As it is on your employee ID.',
  phone: 'Phone',
  dealership: 'Dealership',
  brandAffiliation: 'Brand affiliation',
  idCard: 'Employee ID',
  details: 'Your details',
  photoAdvice:
    'One sharp photo of the whole card, up to 10\u00A0MB. Cover any resident registration number.',
  photoMissing: 'Add a photo of your employee ID.',
  sent: 'Application sent',
  status: 'Application',
  reviewerReason: 'The reviewer’s reason',
  editAndResubmit: 'Edit and resubmit',
  upload: {
    title: 'ID Upload',
    subtitle: 'Step 2 of 2. Only you and our reviewers see this photo.',
    action: 'Submit for review',
  },
  edit: {
    title: 'Edit application',
    subtitle: 'Change the photo, your details or both.',
    action: 'Resubmit',
  },
  pending: {
    title: 'Pending Status',
    subtitle: 'This screen moves on by itself once we decide.',
  },
  rejected: {
    title: 'Changes needed',
    subtitle: 'Put this right, then send your application again.',
  },
  steps: {
    submitted: { title: 'Submitted', detail: '{{when}}' },
    pending: {
      title: 'In review',
      detail: 'We are checking your ID against your details.',
    },
    rejected: {
      title: 'Sent back to you',
      detail: 'We look again as soon as you resubmit.',
    },
    approved: {
      title: 'Start bidding',
      detail: 'Quote requests unlock when you are approved.',
    },
  },
  suspended: {
    title: 'Account suspended',
    subtitle: 'You can’t bid or work on deals for now.',
    meaning: 'What this means',
    effects:
      'Your bids are hidden from customers, your deals are frozen, and notifications have stopped.',
    wayBack: 'If you are reinstated, the app opens again by itself.',
    contact: 'Contact the operations team',
  },
};
