import type en from '../en/push';

export default {
  newRequest: '새 견적 요청: {{vehicle}}',
  selected: {
    title: '낙찰됐어요',
    body: '{{vehicle}} 고객에게 지금 연락해 보세요.',
  },
  lost: {
    title: '다른 딜러가 선정됐어요',
    body: '{{vehicle}} 입찰의 순위를 확인해 보세요.',
  },
  expired: {
    title: '선택 없이 종료됐어요',
    body: '{{vehicle}} 고객이 견적을 선택하지 않았어요.',
  },
} satisfies typeof en;
