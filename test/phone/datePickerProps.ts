/** A picker whose value lies before its earliest day. */
export const datePickerProps = () => ({
  value: '2027-03-01',
  minimum: '2027-03-10',
  maximum: '2027-03-20',
  language: 'ko',
  labels: { title: '출고일', confirm: '확인', cancel: '취소' },
  onPick: jest.fn(),
  onCancel: jest.fn(),
});
