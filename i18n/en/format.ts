export default {
  won: '₩{{amount}}',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  km: '{{distance}} km',
  days: '{{value}}d',
  hours: '{{value}}h',
  minutes: '{{value}} min',
  seconds: '{{value}} sec',
  justNow: 'Just now',
  ago: '{{time}} ago',
};
