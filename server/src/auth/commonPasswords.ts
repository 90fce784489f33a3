import { dictionary } from '@zxcvbn-ts/language-common';

const listed = new Set(dictionary['passwords-common']);

// The list leaves out runs and short repeats, which zxcvbn finds by pattern.
const runs = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'].flatMap(run => [
  run,
  [...run].reverse().join(''),
]);
const shortRepeat = /^(?=.{0,12}$)(\w{1,4})\1+$/;

/** Neither capitals nor a closing `!` make a common password any harder to guess. */
export function isCommonPassword(password: string): boolean {
  const core = password.toLowerCase().replace(/!$/, '');
  return (
    listed.has(core) ||
    listed.has(password.toLowerCase()) ||
    shortRepeat.test(core) ||
    runs.some(run => run.includes(core))
  );
}
