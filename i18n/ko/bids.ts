import type en from '../en/bids';

export default {
  money: {
    readBack: '{{said}} · ₩{{digits}}',
    meantMan: '{{typed}}으로 입력됐어요. 혹시 {{meant}}인가요?',
    use: '{{amount}} 적용',
  },
} satisfies typeof en;
