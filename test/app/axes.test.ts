import { countAxis, isLabelled } from '../../screens/dashboard/axes';

test.each([
  [1, 2, 2],
  [4, 4, 4],
  [7, 8, 4],
  [9, 10, 2],
  [21, 30, 3],
  [1001, 1500, 3],
])('a peak of %i gets an axis to %i in %i steps', (peak, top, steps) => {
  expect(countAxis(peak)).toEqual({ top, steps });
});

test.each([
  [1, [0]],
  [4, [0, 1, 2, 3]],
  [7, [0, 2, 4, 6]],
  [24, [7, 15, 23]],
  [31, [0, 10, 20, 30]],
])(
  'with room for four labels, %i points get them at %j',
  (points, labelled) => {
    const indexes = [...Array(points).keys()];
    expect(indexes.filter(index => isLabelled(index, points, 4))).toEqual(
      labelled,
    );
  },
);
