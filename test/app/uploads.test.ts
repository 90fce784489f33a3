import { setUpStore } from './rig/storeRig';
import { limits } from '@chulgo/domain';
import { selectMe } from '../../store/session';
import { addUpload, discardUpload, retryUpload } from '../../store/uploadQueue';
import { canRetry, selectUploads } from '../../store/uploads';
import { aDeal, aDealer } from './rig/samples';
import { heldBack, refuse } from './rig/scriptedServer';

const rig = setUpStore();
const deal = aDeal();
const attachRoute = `PUT /deals/${deal.id}/photos/7`;
const uploaded = () => ({ path: '/media/7' });
const uploads = () => rig.select(selectUploads);
const add = (target = { kind: 'delivery', dealId: deal.id }) =>
  rig.dispatch(addUpload({ uri: 'picked', target }));

beforeEach(() => {
  rig.server.routes['POST /media'] = uploaded;
  rig.server.routes[attachRoute] = () => deal;
});

test('an upload cut off by a restart is retried from the app’s new folder, as multipart', async () => {
  await rig.signIn();
  rig.server.routes['POST /media'] = heldBack(uploaded);
  add();
  await rig.shows(state => selectUploads(state)[0]?.progress, 0.5);
  rig.phone.folder = 'moved';
  await rig.restart();
  const [upload] = uploads();
  expect(canRetry(upload)).toBe(true);

  rig.server.routes['POST /media'] = uploaded;
  const [failure] = await Promise.all(
    [1, 2].map(() => rig.dispatch(retryUpload(upload.id))),
  );
  expect(failure).toBeNull();
  expect(rig.server.callsTo('POST /media').slice(1)).toMatchObject([
    {
      query: { kind: 'delivery' },
      // The native side adds the type, with its boundary.
      contentType: undefined,
      body: [
        {
          fieldName: 'file',
          type: 'image/jpeg',
          uri: `file:///moved/${upload.id}`,
        },
      ],
    },
  ]);
  expect([uploads(), rig.phone.files.size]).toEqual([[], 0]);
});

test('when the answer to attaching is lost, Retry attaches the same photo', async () => {
  await rig.signIn();
  rig.server.routes[attachRoute] = (_call, response) => void response.destroy();
  expect(await add()).toEqual({ code: 'offline' });

  rig.server.routes[attachRoute] = () => deal;
  expect(await rig.dispatch(retryUpload(uploads()[0].id))).toBeNull();
  expect(rig.server.callsTo('POST /media')).toHaveLength(1);
});

test('a photo discarded on its way up is never attached', async () => {
  await rig.signIn();
  const slow = (rig.server.routes['POST /media'] = heldBack(uploaded));
  const adding = add();
  await rig.shows(state => selectUploads(state).length, 1);
  await rig.dispatch(discardUpload(uploads()[0].id));
  slow.release();
  await adding;
  expect(rig.server.callsTo(attachRoute)).toEqual([]);
});

test('an ID that is too large or no image says so, and a good one submits the application', async () => {
  const me = await rig.signIn(aDealer({ status: 'draft' }));
  const { name, phone, dealership, brandAffiliation } = me;
  const applicant = { name, phone, dealership, brandAffiliation };
  const addId = () => add({ kind: 'idCard', applicant });

  rig.phone.pickedBytes = limits.imageBytes + 1;
  expect(await addId()).toEqual({ code: 'too_large' });
  expect(rig.server.callsTo('POST /media')).toEqual([]);

  rig.phone.pickedBytes = limits.imageBytes;
  rig.server.routes['POST /media'] = refuse('unsupported_image');
  expect(await addId()).toEqual({ code: 'unsupported_image' });
  expect(uploads().map(canRetry)).toEqual([false]);

  rig.server.routes['POST /media'] = uploaded;
  rig.server.routes['PUT /me/application'] = ({ body }) =>
    Object.assign(me, body, { status: 'pending' });
  expect(await addId()).toBeNull();
  expect(rig.select(selectMe)).toMatchObject({
    status: 'pending',
    idCardPath: '/media/7',
  });
  expect([uploads(), rig.phone.files.size]).toEqual([[], 0]);
});
