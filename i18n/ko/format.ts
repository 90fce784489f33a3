import type en from '../en/format';

export default {
  won: '{{amount}}원',
  months_one: '{{count}}개월',
  months_other: '{{count}}개월',
  km: '{{distance}}km',
  days_one: '{{count}}일',
  days_other: '{{count}}일',
  hours: '{{count}}시간',
  minutes: '{{count}}분',
  seconds: '{{count}}초',
  justNow: '방금',
  ago: '{{time}} 전',
} satisfies typeof en;
