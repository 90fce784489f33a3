import { Linking, Platform } from 'react-native';
import { otherApps } from '../../phone/otherApps';
import { native } from './native';

test.each([
  ['call', '01012345678', 'tel:01012345678'],
  ['text', '01012345678', 'sms:01012345678'],
  ['mail', 'ops@chulgo.example', 'mailto:ops@chulgo.example'],
  ['mail', 'a?bcc=b@c.example', 'mailto:a%3Fbcc%3Db@c.example'],
])('%s %s opens %s', async (action, recipient, url) => {
  await otherApps[action](recipient);
  expect(Linking.openURL.mock.calls).toEqual([[url]]);
});

test('a call that nothing can take rejects', async () => {
  Linking.openURL
    .mockRejectedValueOnce(new Error('Unable to open URL'))
    .mockResolvedValueOnce(false);
  await expect(otherApps.call('0212345678')).rejects.toThrow('Unable to open');
  await expect(otherApps.call('0212345678')).rejects.toThrow('No app opens');
});

test("settings open at the app's own page", async () => {
  await otherApps.openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('sharing hands the text over, and closing the sheet is no failure', async () => {
  const sheet = Platform.select({
    ios: native.ActionSheetManager.showShareActionSheetWithOptions.mockImplementation(
      (_content, _fail, done) => done(false),
    ),
    android: native.ShareModule.share.mockResolvedValue({
      action: 'sharedAction',
    }),
  });
  await otherApps.share('월 납입금 450,000원');
  expect(sheet.mock.calls[0][0].message).toBe('월 납입금 450,000원');
});
