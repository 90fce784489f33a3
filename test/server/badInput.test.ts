import { Validator as SchemaValidator } from '@cfworker/json-schema';
import { Validator as DocumentValidator } from '@seriousme/openapi-schema-validator';
import { beforeAll, expect, test } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { damagedCalls } from './badInput/damage';
import { validCallsOf } from './badInput/validCalls';

const server = useServer();
const validCalls = validCallsOf(server);
let document;

beforeAll(async () => {
  document = await ok(server.client().get('/openapi.json'));
});

// `encodeURIComponent` refuses a lone surrogate, so its three bytes are written out.
const encoded = value =>
  String(value)
    .split(/\uD83D/u)
    .map(encodeURIComponent)
    .join('%ED%A0%BD');

function urlOf(template, { path, query }) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map(each => `${name}=${encoded(each)}`),
  );
  const filled = template.replace(/{(\w+)}/g, (_, name) => encoded(path[name]));
  return `${filled}?${pairs.join('&')}`;
}

/** How an answer differs from what the document promises. */
function breachesOf({ responses }, { status, headers, body }) {
  const { content, description } = responses[status] ?? {};
  const mediaType = headers.get('content-type')?.split(';')[0];
  const schema = content?.[mediaType]?.schema;
  if (!description || (content ? !schema : body.length !== 0)) {
    return [`undocumented: ${status} ${mediaType}`];
  }
  if (status >= 400 && !description.split(', ').includes(body.code)) {
    return [`undocumented: ${status} ${body.code}`];
  }
  if (mediaType !== 'application/json') {
    return [];
  }
  const { components } = document;
  return new SchemaValidator(
    structuredClone({ ...schema, components }),
    '2020-12',
  ).validate(body).errors;
}

async function storedData() {
  await expect
    .poll(() => server.sql('select from graphile_worker.jobs'))
    .toEqual([]);
  return server.sql(`
    select tablename, md5(table_to_xml(tablename::regclass, false, false, '')::text)
    from (select format('%I.%I', schemaname, tablename) as tablename from pg_tables where schemaname = 'public') ours`);
}

test('the document is valid OpenAPI, and each of its routes has a valid call here', async () => {
  expect(await new DocumentValidator().validate(document)).toEqual({
    valid: true,
  });
  const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  // The stream takes no input, and never ends.
  expect(routes.sort()).toEqual(
    [...Object.keys(validCalls), 'GET /requests/stream'].sort(),
  );
});

test.each(Object.keys(validCalls))(
  '%s refuses damaged input and changes nothing, then answers as documented',
  async route => {
    const [method, template] = route.split(' ');
    const operation = document.paths[template][method.toLowerCase()];
    const [setScene, bodyFor] = validCalls[route];
    const scene = await setScene();
    const valid = { path: {}, query: {}, body: await bodyFor?.(scene) };
    for (const { in: place, name } of operation.parameters) {
      valid[place][name] = scene[name];
    }
    const send = call =>
      scene.actor.call(method, urlOf(template, call), call.body);

    const before = await storedData();
    for (const { damage, value, call } of damagedCalls(operation, valid)) {
      const answer = await send(call);
      const what = `${damage}: ${JSON.stringify(value)?.slice(0, 80)}`;
      expect([400, 404, 422], what).toContain(answer.status);
      expect(breachesOf(operation, answer), what).toEqual([]);
    }
    expect(await storedData()).toEqual(before);

    const answer = await send(valid);
    expect(answer.status).toBeLessThan(300);
    expect(breachesOf(operation, answer)).toEqual([]);
  },
);
