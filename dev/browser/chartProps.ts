// svg-charts hands these to every path and axis label, whatever it is given.
const chartProps: unknown[] = [
  'animate',
  'animationDuration',
  'renderPlaceholder',
  'transform-origin',
];

/**
 * React DOM reports each of them as an unknown attribute. They do no harm, and a
 * phone has no DOM, so those reports alone are kept out of the console.
 */
export function acceptChartProps(): void {
  const report = console.error;
  console.error = (message, ...values) => {
    const isAboutAttribute = /DOM|attribute/.test(String(message));
    if (
      !isAboutAttribute ||
      !values.some(value => chartProps.includes(value))
    ) {
      report(message, ...values);
    }
  };
}
