import { answerRules } from './answers';
import { deliveryRules } from './deliveries';
import { stateRules } from './state';
import { writeRules } from './writes';

/** Each rule is handed a run, and gives the calls or rows that break it. */
export const rules = {
  ...writeRules,
  ...stateRules,
  ...deliveryRules,
  ...answerRules,
};

export async function violationsIn(run) {
  const violations = [];
  for (const [rule, casesIn] of Object.entries(rules)) {
    const cases = await casesIn(run);
    if (cases.length > 0) {
      violations.push({ rule, count: cases.length, first: cases.slice(0, 3) });
    }
  }
  return violations;
}
