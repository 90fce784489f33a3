import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { ok } from './client';
import { uploadRow } from './deals';
import { randomName, randomPassword } from './samples';

export const newAddress = () => `${randomName('applicant')}@example.com`;

export const sampleSignUp = (fields = {}) => ({
  email: newAddress(),
  password: randomPassword(),
  name: '이하늘',
  phone: '010-2345-6789',
  dealership: '기아 송파지점',
  brandAffiliation: '기아',
  consent: true,
  ...fields,
});

export async function signUp(server, fields = {}) {
  const input = sampleSignUp(fields);
  const { token, me } = await ok(server.client().post('/auth/signup', input));
  return { ...me, password: input.password, ...server.client(token) };
}

/** The path of an upload that has a row and no file. */
export async function photoRow(
  server,
  owner,
  kind,
  contentHash = randomUUID(),
) {
  const id = await uploadRow(server, owner, kind);
  await server.sql('update media set content_hash = $2 where id = $1', [
    id,
    contentHash,
  ]);
  return `/media/${id}`;
}

export function apply(dealer, idCardPath, changes = {}) {
  const { name, phone, dealership, brandAffiliation } = dealer;
  return dealer.put('/me/application', {
    name,
    phone,
    dealership,
    brandAffiliation,
    idCardPath,
    ...changes,
  });
}

export async function uploadIdCard(dealer) {
  const drawing = fileURLToPath(
    new URL('../../dev/photos/idCard.svg', import.meta.url),
  );
  const form = new FormData();
  form.append('file', new Blob([await sharp(drawing).jpeg().toBuffer()]));
  return (await ok(dealer.post('/media?kind=idCard', form))).path;
}
