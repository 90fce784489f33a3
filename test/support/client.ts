import { createParser } from 'eventsource-parser';

async function openStream(url, headers) {
  const abort = new AbortController();
  const response = await fetch(`${url}/requests/stream`, {
    headers,
    signal: abort.signal,
  });
  const stream = {
    status: response.status,
    headers: response.headers,
    text: '',
    events: [],
    closed: false,
    close: () => abort.abort(),
  };
  const parser = createParser({
    onEvent: ({ event, data }) =>
      stream.events.push({ event, data: JSON.parse(data) }),
  });
  const read = async () => {
    for await (const chunk of response.body.pipeThrough(
      new TextDecoderStream(),
    )) {
      stream.text += chunk;
      parser.feed(chunk);
    }
  };
  const markClosed = () => (stream.closed = true);
  read().then(markClosed, markClosed);
  return stream;
}

/** Calls the API over HTTP. Each call gives `{ status, headers, body }`. */
export function clientOf(url, token = undefined) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  async function call(method, path, body = undefined, headers = {}) {
    const asGiven =
      body === undefined ||
      typeof body === 'string' ||
      body instanceof FormData ||
      Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: asGiven ? body : JSON.stringify(body),
      headers: {
        ...authorization,
        ...(!asGiven && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    token,
    call,
    get: path => call('GET', path),
    post: (path, body = undefined) => call('POST', path, body),
    put: (path, body = undefined) => call('PUT', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path, body = undefined) => call('DELETE', path, body),
    stream: () => openStream(url, authorization),
  };
}

/** The body of a call that must succeed. */
export async function ok(calling) {
  const { status, body } = await calling;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

/** A call's status and error code, as `409 conflict`, or its status alone. */
export async function outcome(calling) {
  const { status, body } = await calling;
  return [status, body.code].filter(Boolean).join(' ');
}

export async function allPages(client, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await ok(
      client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
