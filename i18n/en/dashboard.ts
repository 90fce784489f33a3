export default {
  period: 'Period',
  compared: {
    today: 'Today so far, against this time yesterday.',
    week: 'Since Monday, against this time last week.',
    month: 'Since the 1st, against this time last month.',
    '3months': 'The last 3 months, against the 3 before.',
  },
  current: {
    today: 'Today',
    week: 'This week',
    month: 'This month',
    '3months': 'The last 3 months',
  },
  previous: {
    today: 'This time yesterday',
    week: 'This time last week',
    month: 'This time last month',
    '3months': 'The 3 months before',
  },
  metric: {
    expectedRevenue: {
      title: 'Expected monthly revenue',
      formula:
        'The sum of the monthly payments of the deals that you won in this period and that now stand from Contract to Delivered. “All time” is the same sum over all your deals.',
    },
    requestsSeen: {
      title: 'Request count',
      formula:
        'Requests made in this period for your specialty brands, plus any other request that you bid on.',
    },
    responseRate: {
      title: 'Response rate',
      formula:
        'Bids ÷ requests made in this period for your specialty brands. Bids on other requests count too, so it can pass 100%.',
    },
    conversionRate: {
      title: 'Conversion rate',
      formula:
        'Selected ÷ bids. A selection counts when the customer makes it, even for an earlier bid. Withdrawn bids don’t count.',
    },
    avgResponseMin: {
      title: 'Average response time',
      formula:
        'The mean time from a request being made to your bid on it. Editing a bid doesn’t change its time.',
    },
  },
  open: {
    requestsSeen: 'Find requests',
    bids: 'See bids',
    selected: 'See deals',
  },
  allTime: 'All time',
  change: {
    up: '+{{amount}}',
    down: '−{{amount}}',
    faster: '{{amount}} faster',
    slower: '{{amount}} slower',
    points: '{{amount}} pt',
    same: 'No change',
    unknown: 'No comparison',
  },
  count: {
    matchingRequests: 'Requests for your brands',
    bids: 'Bids',
    selected: 'Selected',
  },
  bids_one: '{{total}} bid',
  bids_other: '{{total}} bids',
  trend: {
    title: 'Trend',
    unit: {
      hour: 'Count per hour',
      day: 'Count per day',
      week: 'Count per week',
    },
    summary: '{{bids}} and {{selected}} selected. {{busiest}}',
    busiest: {
      hour: 'Your busiest hour began at {{when}}, with {{bids}}.',
      day: 'Your busiest day was {{when}}, with {{bids}}.',
      week: 'Your busiest week began on {{when}}, with {{bids}}.',
    },
    empty: 'No bids in this period',
    emptyDetail: 'Your trend starts with your next bid.',
  },
  funnel: {
    title: 'Funnel',
    requestsSeen: 'Requests seen',
    bids: 'Bid',
    selected: 'Selected',
    delivered: 'Delivered',
    summary:
      'You saw {{requestsSeen}}, bid on {{bids}}, won {{selected}} and delivered {{delivered}}. Each counts on the day that it happened.',
  },
  wins: {
    bySpeed: 'Conversion by response time',
    byProduct: 'Conversion by product',
    byBrand: 'Conversion by brand',
    speed: {
      under10min: 'Under 10 min',
      under1hour: '10 min to 1 hr',
      under6hours: '1 to 6 hr',
      later: '6 hr or more',
    },
    counts: '{{selected}} of {{bids}} won',
    note: 'These three follow the bids that you made in this period, some of which may still win.',
  },
};
