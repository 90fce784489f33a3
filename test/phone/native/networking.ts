import { DeviceEventEmitter, Platform } from 'react-native';

/** The API as the phone's network sees it. A call with no answer here gets a 404. */
export const network = {
  answers: {},
  calls: [],
  reset: () => Object.assign(network, { answers: {}, calls: [] }),
  callTo: route => network.calls.findLast(call => call.route === route),
  /** Sends a piece of the open event stream. */
  stream(text) {
    const { id, incrementalUpdates } = network.callTo('GET /requests/stream');
    if (incrementalUpdates) {
      emit('didReceiveNetworkIncrementalData', id, text, text.length, -1);
    }
  },
};

const emit = (name, ...args) => DeviceEventEmitter.emit(name, args);

function answer({ id, route, url }) {
  const headers = { 'X-Server-Time': String(Date.now()) };
  if (route === 'GET /requests/stream') {
    emit('didReceiveNetworkResponse', id, 200, headers, url);
    network.stream(':\n\n');
    return;
  }
  const body = network.answers[route];
  emit('didReceiveNetworkResponse', id, body ? 200 : 404, headers, url);
  emit('didReceiveNetworkData', id, JSON.stringify(body ?? {}));
  emit('didCompleteNetworkResponse', id, null, false);
}

function receive(request) {
  const route = `${request.method} ${new URL(request.url).pathname}`;
  const call = { ...request, route };
  network.calls.push(call);
  setTimeout(() => answer(call));
}

let lastId = 0;

export const Networking = {
  addListener() {},
  removeListeners() {},
  abortRequest() {},
  sendRequest: Platform.select({
    ios(request, started) {
      started(++lastId);
      receive({ ...request, id: lastId });
    },
    android(method, url, id, headers, data, _type, incrementalUpdates) {
      receive({
        method,
        url,
        id,
        headers: Object.fromEntries(headers),
        data,
        incrementalUpdates,
      });
    },
  }),
};
