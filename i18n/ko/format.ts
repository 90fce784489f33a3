import type en from '../en/format';

export default {
  won: '{{amount}}원',
  months_one: '{{count}}개월',
  months_other: '{{count}}개월',
  km: '{{distance}}km',
  days_one: '{{count}}일',
  days_other: '{{count}}일',
  hours: '{{value}}시간',
  minutes: '{{value}}분',
  seconds: '{{value}}초',
  justNow: '방금',
  ago: '{{time}} 전',
} satisfies typeof en;
