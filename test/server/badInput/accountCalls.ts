import {
  newAddress,
  photoRow,
  sampleSignUp,
  signUp,
} from '../../support/applicants';
import { ok } from '../../support/client';
import { randomPassword } from '../../support/samples';

export function accountCalls(server, { anyone, dealer }) {
  const unconfirmed = () => dealer({ status: 'draft', emailConfirmed: false });
  return {
    'GET /me': [dealer],
    'DELETE /me': [dealer, ({ actor }) => ({ password: actor.password })],
    'PUT /me/language': [dealer, () => ({ language: 'ko' })],
    'PUT /me/application': [
      unconfirmed,
      async ({ actor }) => {
        const { name, phone, dealership, brandAffiliation } = actor;
        const idCardPath = await photoRow(server, actor, 'idCard');
        return { name, phone, dealership, brandAffiliation, idCardPath };
      },
    ],
    'PATCH /me/profile': [
      dealer,
      () => ({ specialtyBrands: ['Kia'], pushOptIn: { selection: false } }),
    ],
    'PUT /me/email': [
      unconfirmed,
      ({ actor }) => ({ email: newAddress(), password: actor.password }),
    ],
    'PUT /me/password': [
      dealer,
      ({ actor }) => ({
        currentPassword: actor.password,
        password: randomPassword(),
      }),
    ],
    'POST /auth/signup': [anyone, () => sampleSignUp()],
    'POST /auth/signin': [
      dealer,
      ({ actor: { email, password } }) => ({ email, password }),
    ],
    'POST /auth/code': [
      anyone,
      () => ({ email: newAddress(), purpose: 'signin' }),
    ],
    'POST /auth/reset': [
      dealer,
      async ({ actor: { email, post } }) => {
        await ok(post('/auth/code', { email, purpose: 'reset' }));
        const code = await server.nextCode(email);
        return { email, code, password: randomPassword() };
      },
    ],
    'POST /auth/confirm': [
      async () => ({ actor: await signUp(server) }),
      async ({ actor }) => ({ code: await server.nextCode(actor.email) }),
    ],
    'POST /auth/signout': [dealer],
    'POST /auth/signout-others': [dealer],
  };
}
