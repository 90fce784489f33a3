import { createRoot } from 'react-dom/client';
import type { Photos } from '../../device/photos';
import { controls } from './controls';
import { PhotoPicker } from './PhotoPicker';

export const photos: Photos = {
  async pick(source, limit) {
    const isCamera = source === 'camera';
    if (controls.value[isCamera ? 'denyCamera' : 'denyLibrary']) {
      return { outcome: 'denied' };
    }
    const host = document.body.appendChild(document.createElement('div'));
    const root = createRoot(host);
    const picked = await new Promise<Blob[]>(resolve =>
      root.render(
        <PhotoPicker
          title={isCamera ? 'Camera' : 'Photo library'}
          limit={isCamera ? 1 : limit}
          onDone={resolve}
        />,
      ),
    );
    root.unmount();
    host.remove();
    return picked.length === 0
      ? { outcome: 'cancelled' }
      : {
          outcome: 'picked',
          uris: picked.map(photo => URL.createObjectURL(photo)),
        };
  },
};
