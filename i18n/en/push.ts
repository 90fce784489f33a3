export default {
  newRequest: 'New request: {{vehicle}}',
  selected: {
    title: 'Your bid was selected',
    body: '{{vehicle}}: contact your customer now.',
  },
  lost: {
    title: 'Another bid was selected',
    body: '{{vehicle}}: see where your bid placed.',
  },
  expired: {
    title: 'No bid was selected',
    body: '{{vehicle}}: the request ended with no choice.',
  },
};
