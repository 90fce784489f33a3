import { act, fireEvent, screen } from '@testing-library/react-native';
import { EventType } from 'react-native-notify-kit';
import { apiUrl } from '../../phone/apiUrl';
import { aDeal, aDealer, aRequest, start } from '../app/rig/samples';
import { launchApp, settle } from './launchApp';
import { native, setLanguages } from './native';
import { disk } from './native/fileSystem';
import { network } from './native/networking';
import { centre, sendEvent } from './native/notifications';

// The first render loads most of React Native.
jest.setTimeout(180_000);

beforeEach(() => jest.setSystemTime(start));

async function press(name) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

async function signInAs(me) {
  Object.assign(network.answers, {
    'POST /auth/signin': { token: 'token', me },
    'GET /me': me,
    'GET /requests': { items: [], nextCursor: null },
  });
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('Email'), me.email);
  fireEvent.changeText(screen.getByLabelText('Password'), me.id);
  await press('Sign in');
}

test("a new install opens on sign-in, in the phone's language", async () => {
  setLanguages('ko-KR', 'en-US');
  await launchApp();
  expect(screen.getByRole('button', { name: '로그인' })).toBeOnTheScreen();
  expect(centre.prompts).toBe(0);
});

test('a session is restored at the next launch, and every tab draws', async () => {
  await signInAs(aDealer());
  screen.unmount();
  network.calls = [];

  await launchApp();
  expect(network.callTo('GET /me')).toMatchObject({
    url: `${apiUrl}/me`,
    headers: { authorization: 'Bearer token' },
  });
  for (const name of ['Customers', 'Dashboard', 'Profile', 'Requests']) {
    await press(name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('an ID card goes from the camera to the API as a multipart body', async () => {
  const me = aDealer({ status: 'draft' });
  await signInAs(me);
  disk.files.set('/tmp/card.jpg', 900);
  native.ImagePicker.launchCamera.mockImplementation((_options, answer) =>
    answer({ assets: [{ uri: 'file:///tmp/card.jpg', fileSize: 900 }] }),
  );
  await press('Take photo');

  const pending = { ...me, status: 'pending' };
  Object.assign(network.answers, {
    'POST /media': { path: `/media/${me.id}` },
    'PUT /me/application': pending,
    'GET /me': pending,
  });
  await press('Submit for review');

  const { headers, data } = network.callTo('POST /media');
  // Android refuses to send a form under any type but multipart, which is its default.
  expect(headers['content-type'] ?? 'multipart/form-data').toBe(
    'multipart/form-data',
  );
  expect(data.formData).toMatchObject([
    {
      fieldName: 'file',
      type: 'image/jpeg',
      uri: expect.stringMatching(/^file:.*\/uploads\/[\da-f-]{36}$/),
    },
  ]);
  expect(screen.getByText('Pending Status')).toBeOnTheScreen();
  expect(disk.files.size).toBe(0);
});

test('an event that comes in pieces becomes a notification, and a tap opens its request', async () => {
  await signInAs(aDealer());
  const request = aRequest();
  const event = `event: newRequest\ndata: ${JSON.stringify(request)}\n\n`;
  act(() => [event.slice(0, 40), event.slice(40)].forEach(network.stream));
  await settle();
  const notification = centre.shown.get(request.id);
  expect(notification.title).toContain('Grandeur');

  network.answers[`GET /requests/${request.id}`] = { ...request, myBid: null };
  act(() => sendEvent('background', EventType.PRESS, notification));
  await settle();
  await press('Bid');
  expect(screen.getByLabelText('Monthly payment')).toBeOnTheScreen();
});

test('a tapped win opens its deal, with the customer in it', async () => {
  await signInAs(aDealer());
  const deal = aDeal();
  network.answers[`GET /deals/${deal.id}`] = deal;
  const notice = { ...deal, dealId: deal.id, result: 'selected' };
  act(() =>
    network.stream(`event: selection\ndata: ${JSON.stringify(notice)}\n\n`),
  );
  await settle();

  act(() => sendEvent('active', EventType.PRESS, centre.shown.get(notice.id)));
  await settle();
  expect(screen.getByText('010-9876-5432')).toBeOnTheScreen();
});
