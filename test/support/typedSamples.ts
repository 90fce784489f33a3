/** Model-labelled input as people type it, with its value or the cause of its refusal. */
export const wonSamples = [
  ['450000', 450_000],
  ['450,000', 450_000],
  ['450 000', 450_000],
  ['₩450,000', 450_000],
  ['450,000원', 450_000],
  ['４５００００', 450_000],
  ['45만', 450_000],
  ['45만 원', 450_000],
  ['45.5만', 455_000],
  ['45만5천', 455_000],
  ['5,200만원', 52_000_000],
  ['1억 2천만', 120_000_000],
  ['0', 0],
  ['450.000', 'amount_separator'],
  ['45,00', 'amount_separator'],
  ['-45만', 'amount_negative'],
  ['45만~50만', 'amount_range'],
  ['4e5', 'bad_amount'],
];

export const readBackSamples = [
  [455_000, '45만 5,000원'],
  [52_000_000, '5,200만 원'],
  [120_000_000, '1억 2,000만 원'],
];

export const percentSamples = [
  ['45', 45],
  ['45%', 45],
  ['45.5 %', 45.5],
  ['４５', 45],
  ['81', 'residual_range'],
];
