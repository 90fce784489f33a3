import type en from '../en/templates';

export default {
  title: '템플릿',
  subtitle: '자주 쓰는 조건을 한 번에 불러와요',
  manage: '템플릿 관리',
  new: '새 템플릿',
  edit: '템플릿 수정',
  rename: '이름 변경',
  actionOn: '{{name}} {{action}}',
  formHint: '이름만 필수예요.',
  name: '템플릿 이름',
  any: '공통',
  anyProduct: '모든 상품',
  residual: '잔존가치 {{amount}}',
  discount: '{{amount}} 할인',
  save: '템플릿 저장',
  saved: '템플릿을 저장했어요',
  tooMany:
    '템플릿은 {{limit}}개까지 저장할 수 있어요. 안 쓰는 것을 삭제해 주세요.',
  deleteQuestion: '‘{{name}}’ 템플릿을 삭제할까요?',
  deleteDetail: '이미 제출한 입찰은 그대로 남아요.',
  deleted: '템플릿을 삭제했어요',
  empty: '아직 템플릿이 없어요',
  emptyDetail:
    '입찰 작성 화면 맨 아래의 ‘템플릿으로 저장’을 눌러 보세요. 다음부터는 한 번에 불러올 수 있어요.',
} satisfies typeof en;
