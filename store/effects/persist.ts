import {
  distinctUntilChanged,
  filter,
  map,
  merge,
  skip,
  tap,
  type Observable,
} from 'rxjs';
import { clockLeadSeconds } from '../../api/clock';
import { selectQueuedContacts } from '../contacts';
import {
  accountKey,
  maxValueLength,
  stored,
  type Unsent,
} from '../disk/format';
import { firstThatFit } from '../disk/json';
import { selectFilter } from '../feed/selectors';
import { selectChosenLanguage } from '../preferences';
import { selectMe, selectOwnerId } from '../session';
import { selectQueuedTicks, selectRefusedTicks } from '../ticks';
import type { RootState } from '../types';
import { selectUploads } from '../uploads';
import { whileSet, type Effect } from './context';

// Ten times the longest form that can be sent. A longer paste must not push other drafts out.
const maxDraftLength = 60_000;

/** Writes each stored part of the state to the phone when it changes. */
export const persist: Effect = ({ watch, disk, client }) => {
  const save = (key: string, values: Observable<unknown>) =>
    values.pipe(
      map(value => JSON.stringify(value)),
      distinctUntilChanged(),
      tap(json => disk.write(key, json)),
    );
  const changesOf = <Value>(select: (state: RootState) => Value) =>
    watch(select).pipe(skip(1));

  const unsent: { [Name in keyof Unsent]: Observable<Unsent[Name]> } = {
    drafts: changesOf(state => state.drafts).pipe(
      map(drafts => drafts.filter(({ json }) => json.length <= maxDraftLength)),
      map(drafts => firstThatFit(drafts, maxValueLength)),
    ),
    ticks: changesOf(selectQueuedTicks),
    refusedTicks: changesOf(selectRefusedTicks),
    contacts: changesOf(selectQueuedContacts),
    uploads: changesOf(selectUploads).pipe(
      map(uploads =>
        uploads.map(({ id, target, path, failure }) => ({
          id,
          target,
          path,
          failure,
        })),
      ),
    ),
  };

  return merge(
    watch(selectMe).pipe(
      filter(Boolean),
      tap(me => disk.write(stored.me.key, JSON.stringify(me))),
    ),
    save(stored.language.key, changesOf(selectChosenLanguage)),
    save(stored.filter.key, changesOf(selectFilter)),
    save(stored.clockLead.key, client.outcomes.pipe(map(clockLeadSeconds))),
    watch(selectOwnerId).pipe(
      whileSet(ownerId =>
        merge(
          ...Object.entries(unsent).map(([name, lists]) =>
            save(accountKey(ownerId, name), lists),
          ),
        ),
      ),
    ),
  );
};
