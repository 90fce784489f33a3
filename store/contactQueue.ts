import { dealsApi } from '../api/deals';
import { failureIn, isPassing } from '../api/failure';
import { contactAnswered, selectQueuedContacts } from './contacts';
import type { AppThunk } from './types';

const { logContact } = dealsApi.endpoints;

/** Sends the queue in order. A contact is refused only when its deal has ended, and is then dropped. */
export const sendContacts =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const next = () => selectQueuedContacts(getState())[0];
    for (let contact = next(); contact; contact = next()) {
      const answer = await dispatch(
        logContact.initiate(contact, { track: false }),
      );
      const failure = failureIn(answer);
      if (failure && isPassing(failure)) {
        return;
      }
      dispatch(contactAnswered(contact.id));
    }
  };
