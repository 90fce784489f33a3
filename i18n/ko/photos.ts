import type en from '../en/photos';

export default {
  camera: '사진 촬영',
  library: '앨범에서 선택',
  denied: {
    camera:
      '카메라 권한이 꺼져 있어요. 설정에서 허용하거나 앨범에서 사진을 골라 주세요.',
    library:
      '사진 접근 권한이 꺼져 있어요. 설정에서 허용하거나 새로 촬영해 주세요.',
  },
  unavailable: '사용할 수 있는 카메라가 없어요. 앨범에서 골라 주세요.',
  failed: '사진을 열지 못했어요. 다른 사진을 골라 주세요.',
  tooLarge: '사진이 너무 커요. 10MB, 6,400만 화소까지 올릴 수 있어요.',
  offline: '오프라인에서는 사진을 올릴 수 없어요.',
  uploading: '올리는 중',
  uploadFailed: '업로드 실패',
  discard: '사진 버리기',
  discardTitle: '이 사진을 버릴까요?',
  discardDetail: '아직 올리지 못한 사진이에요. 보관 중인 사본도 지워져요.',
  notLoaded: '{{name}} 불러오기 실패',
  open: '{{name}} 크게 보기',
  zoomIn: '확대',
  zoomOut: '축소',
  turn: '회전',
} satisfies typeof en;
