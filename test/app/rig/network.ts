import { request } from 'node:http';
import { DeviceEventEmitter, NativeModules } from 'react-native';
/* eslint-disable @react-native/no-deep-imports -- a phone installs these as globals, and Jest does not */
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import PhoneXhr from 'react-native/Libraries/Network/XMLHttpRequest';

// Tests run React Native's own XHR. Only the native half is replaced, by Node's HTTP client.
Object.assign(global, { XMLHttpRequest: PhoneXhr, FormData: PhoneFormData });

const running = new Map();
let lastId = 0;

NativeModules.Networking.sendRequest = (call, created) => {
  const id = ++lastId;
  const emit = (event, ...args) =>
    DeviceEventEmitter.emit(event, [id, ...args]);
  const end = (error, timedOut = false) => {
    running.get(id)?.();
    emit('didCompleteNetworkResponse', error, timedOut);
  };
  const timer =
    call.timeout && setTimeout(end, call.timeout, 'Timed out', true);
  const { method, headers, data, incrementalUpdates } = call;

  const outgoing = request(
    call.url,
    { method, headers, agent: false },
    response => {
      let text = '';
      emit('didReceiveNetworkResponse', response.statusCode, response.headers);
      response
        .setEncoding('utf8')
        .on('error', error => end(error.message))
        .on('data', piece => {
          text += piece;
          if (incrementalUpdates) {
            emit('didReceiveNetworkIncrementalData', piece, text.length, -1);
          }
        })
        .on('end', () => {
          emit('didReceiveNetworkData', text);
          end(null);
        });
    },
  );
  running.set(id, () => {
    running.delete(id);
    clearTimeout(timer);
    outgoing.destroy();
  });
  created(id);
  outgoing
    .on('error', error => end(error.message))
    .end(data.formData ? JSON.stringify(data.formData) : data.string, () =>
      emit('didSendNetworkData', 1, 2),
    );
};

NativeModules.Networking.abortRequest = id => running.get(id)?.();
