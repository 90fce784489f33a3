import type { Me, Session } from '@chulgo/domain';
import { restoreClockLead } from '../api/clock';
import { eraseAccounts, readUnsent } from './disk/accounts';
import { stored } from './disk/format';
import { filterChanged } from './feed/slice';
import { sessionOpened, signedOut } from './lifecycle';
import { languageChosen } from './preferences';
import type { AppThunk } from './types';

const enter =
  ({ token, me }: Session): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { client, device, disk }) => {
    await eraseAccounts(disk, device.files, me.id);
    const unsent = await readUnsent(disk, me.id);
    client.setToken(token);
    dispatch(sessionOpened({ me, unsent }));
  };

export const openSession =
  (session: Session): AppThunk<Promise<void>> =>
  (dispatch, _getState, { device, disk, sessionTurns }) =>
    sessionTurns(async () => {
      // Removed first, so that a crash can't leave this token beside another account.
      await disk.remove(stored.me.key);
      await device.secrets.saveToken(session.token).catch(console.warn);
      await dispatch(enter(session));
    });

/** Opens the app as it was left. The network is asked only if the stored account is damaged. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { client, device, disk, sessionTurns }) =>
    sessionTurns(async () => {
      const [token, storedMe, language, filter, clockLead] = await Promise.all([
        device.secrets.readToken().catch(() => null),
        disk.read(stored.me),
        disk.read(stored.language),
        disk.read(stored.filter),
        disk.read(stored.clockLead),
      ]);
      restoreClockLead(clockLead ?? 0);
      dispatch(languageChosen(language ?? null));
      dispatch(filterChanged(filter ?? {}));

      client.setToken(token);
      const me =
        token && (storedMe ?? (await client.send<Me>({ url: '/me' })).data);
      if (token && me) {
        await dispatch(enter({ token, me }));
      } else {
        client.setToken(null);
        dispatch(signedOut());
      }
    });
