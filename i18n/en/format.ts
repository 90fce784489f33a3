export default {
  won: '₩{{amount}}',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  km: '{{distance}} km',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  hours: '{{value}} hr',
  minutes: '{{value}} min',
  seconds: '{{value}} sec',
  justNow: 'Just now',
  ago: '{{time}} ago',
};
