import { transformFileSync } from '@babel/core';
import readApiUrl from '../../phone/apiUrl.config';

const setAddress = CHULGO_API_URL =>
  jest.replaceProperty(process, 'env', { ...process.env, CHULGO_API_URL });

test.each([
  [undefined, false, 'http://127.0.0.1:3000'],
  ['http://my-mac.local:3001/', false, 'http://my-mac.local:3001'],
  [' HTTPS://API.chulgo.example/v1/ ', true, 'https://api.chulgo.example/v1'],
])('%s, with release %s, is read as %s', (setting, release, expected) => {
  setAddress(setting);
  expect(readApiUrl({ release })).toBe(expected);
});

test.each([
  ['api.chulgo.example', false],
  ['localhost:3000', false],
  ['http://api.chulgo.example', true],
])('%s, with release %s, is refused by name', (setting, release) => {
  setAddress(setting);
  expect(() => readApiUrl({ release })).toThrow('Set CHULGO_API_URL');
});

test('a release bundle cannot be built with no address', () => {
  setAddress(undefined);
  expect(() =>
    transformFileSync('phone/apiUrl.ts', {
      envName: 'production',
      caller: { name: 'metro' },
    }),
  ).toThrow('A release needs HTTPS');
});
