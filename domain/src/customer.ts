import * as z from 'zod';
import { phoneSchema } from './contact';
import { limits } from './limits';
import { plainForm, requiredText } from './text';

export const customerSchema = z.strictObject({
  familyName: requiredText(limits.name),
  givenName: requiredText(limits.name),
  phone: phoneSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export function customerNameOf({ familyName, givenName }: Customer): string {
  const joined = familyName + givenName;
  return /^[가-힣]+$/.test(joined) ? joined : `${familyName} ${givenName}`;
}

export function customerInitialOf({ givenName }: Customer): string {
  const [initial = ''] = plainForm(givenName);
  return initial;
}
