import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

const callers = [
  'nobody',
  'stranger',
  'draft',
  'pending',
  'rejected',
  'approved',
  'suspended',
  'reviewer',
  'partner',
];

const refusals = {
  U: '401 unauthenticated',
  F: '403 forbidden',
  N: '403 not_approved',
  S: '403 suspended',
  C: '409 conflict',
};

/** One letter for each caller, in the order above. A dot lets them in. */
const table = {
  '.........': [
    'GET /health/live',
    'GET /health/ready',
    'GET /openapi.json',
    'GET /operator',
    'POST /auth/signup',
    'POST /auth/signin',
    'POST /auth/code',
    'POST /auth/reset',
  ],
  'UU......F': ['GET /me', 'PUT /me/language', 'POST /auth/signout'],
  'UU.....FF': ['DELETE /me'],
  'UU....S..': ['GET /media/{id}'],
  'UU....S.F': ['POST /auth/signout-others', 'PUT /me/password'],
  'UU....SFF': [
    'POST /auth/confirm',
    'PUT /me/email',
    'POST /media',
    'GET /notifications',
    'POST /notifications/read',
  ],
  'UU...CSFF': ['PUT /me/application'],
  'UUNNN.SFF': [
    'PATCH /me/profile',
    'GET /requests',
    'GET /requests/stream',
    'GET /requests/{id}',
    'GET /requests/{id}/previous-bid',
    'PUT /requests/{id}/bid',
    'DELETE /requests/{id}/bid',
    'GET /bids',
    'GET /templates',
    'POST /templates',
    'PATCH /templates/{id}',
    'DELETE /templates/{id}',
    'GET /deals',
    'GET /deals/counts',
    'GET /deals/{id}',
    'PATCH /deals/{id}',
    'PATCH /deals/{id}/stage',
    'POST /deals/{id}/notes',
    'POST /deals/{id}/contacts',
    'PUT /deals/{id}/checklist/{type}',
    'PUT /deals/{id}/photos/{mediaId}',
    'DELETE /deals/{id}/photos/{mediaId}',
    'GET /metrics',
  ],
  'UUFFFFF.F': [
    'GET /review/applications',
    'GET /review/dealers',
    'GET /review/dealers/{id}',
    'GET /review/dealers/{id}/history',
    'POST /review/dealers/{id}/approve',
    'POST /review/dealers/{id}/reject',
    'POST /review/dealers/{id}/suspend',
    'POST /review/dealers/{id}/reinstate',
    'POST /review/dealers/{id}/cancel-deals',
  ],
  'UUFFFFFF.': [
    'POST /partner/requests',
    'GET /partner/requests/{id}',
    'DELETE /partner/requests/{id}',
    'GET /partner/requests/{id}/bids',
    'POST /partner/requests/{id}/selection',
    'POST /partner/requests/{id}/cancellation',
  ],
};

function callerNamed(name) {
  const others = {
    nobody: () => server.client(),
    stranger: () => server.client(randomUUID()),
    reviewer: server.reviewer,
    partner: server.partner,
  };
  return others[name]?.() ?? server.dealer({ status: name });
}

async function attempt(caller, route) {
  if (route === 'GET /requests/stream') {
    const stream = await caller.stream();
    stream.close();
    if (stream.status === 200) {
      return '200';
    }
  }
  const [method, path] = route
    .replace('{type}', 'tint')
    .replace(/\{\w+\}/g, () => randomUUID())
    .split(' ');
  return outcome(caller.call(method, path, method === 'GET' ? undefined : {}));
}

test('the table lists every route', async () => {
  const { paths } = await ok(server.client().get('/openapi.json'));
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.values(table).flat().sort());
});

test.each(
  Object.entries(table).flatMap(([row, routes]) =>
    routes.map(route => [route, row]),
  ),
)('%s answers %s', async (route, row) => {
  const answers = await Promise.all(
    callers.map(async name => attempt(await callerNamed(name), route)),
  );
  const letterOf = answer =>
    Object.keys(refusals).find(letter => refusals[letter] === answer) ??
    (/^(2..|400|404|415|422)/.test(answer) ? '.' : answer);
  expect(answers.map(letterOf).join('')).toBe(row);
});
