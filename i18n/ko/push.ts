import type en from '../en/push';

export default {
  newRequest: '새 견적 요청: {{vehicle}}',
  selected: {
    title: '내 견적이 선택됐어요',
    body: '{{vehicle}} 고객에게 지금 연락해 보세요.',
  },
  lost: {
    title: '다른 견적이 선택됐어요',
    body: '{{vehicle}} 견적의 순위를 확인해 보세요.',
  },
  expired: {
    title: '선택 없이 종료됐어요',
    body: '{{vehicle}} 고객이 견적을 선택하지 않았어요.',
  },
} satisfies typeof en;
