import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../device/storage';

export const storage: KeyValueStorage = createAsyncStorage('app');

// A database of its own, so that nothing the app clears can reach it.
const milestones = createAsyncStorage('installation');

type Milestone = 'signedIn' | 'askedToNotify';

/** What has happened since the app was installed. */
export const installation = {
  has: async (milestone: Milestone) =>
    (await milestones.getItem(milestone)) !== null,
  record: (milestone: Milestone) => milestones.setItem(milestone, 'yes'),
};
