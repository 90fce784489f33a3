export default {
  title: 'Inbox',
  subtitle: 'Results, cancellations and decisions',
  withUnread: 'Inbox, {{total}} unread',
  new: 'New',
  reason: 'Reason: {{reason}}',
  result: {
    approved: 'Your application was approved',
    rejected: 'Your application was sent back',
    suspended: 'Your account was suspended',
    reinstated: 'Your account was reinstated',
    byCustomer: 'The customer cancelled the deal',
    byReviewer: 'The operations team cancelled the deal',
  },
  empty: 'No news yet',
  emptyDetail:
    'Bid on a request, and its result will be kept here, even if you were offline.',
};
