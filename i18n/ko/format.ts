import type en from '../en/format';

export default {
  won: '{{amount}}원',
  month: '{{value}}개월',
  months: '{{value}}개월',
  km: '{{distance}}km',
  day: '{{value}}일',
  days: '{{value}}일',
  hours: '{{value}}시간',
  minutes: '{{value}}분',
  seconds: '{{value}}초',
  justNow: '방금',
  ago: '{{time}} 전',
} satisfies typeof en;
