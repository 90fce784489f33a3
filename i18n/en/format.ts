// Every card has these. They take no `count`, which without Intl.PluralRules costs i18next a thrown error.
export default {
  won: '₩{{amount}}',
  month: '{{value}} month',
  months: '{{value}} months',
  km: '{{distance}} km',
  day: '{{value}} day',
  days: '{{value}} days',
  hours: '{{value}} hr',
  minutes: '{{value}} min',
  seconds: '{{value}} sec',
  justNow: 'Just now',
  ago: '{{time}} ago',
};
