export default {
  won: '₩{{amount}}',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  km: '{{distance}} km',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  hours: '{{count}} hr',
  minutes: '{{count}} min',
  seconds: '{{count}} sec',
  justNow: 'Just now',
  ago: '{{time}} ago',
};
