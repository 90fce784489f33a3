import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Inbox } from '@chulgo/domain';
import { useMarkReadMutation } from '../../api/notifications';
import { selectOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';

/** Seeing the inbox reads it. Returns the ids that were unread, which stay marked for this visit. */
export function useMarkAsRead(pages: Inbox[] = []): ReadonlySet<string> {
  const [markRead] = useMarkReadMutation();
  const isFocused = useIsFocused();
  const offline = useAppSelector(selectOffline);
  const [newIds, setNewIds] = useState(new Set<string>());
  const unread = pages
    .flatMap(page => page.items)
    .filter(notice => !notice.readAt)
    .map(notice => notice.id);
  const [upToId] = unread;

  if (unread.some(id => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unread]));
  }

  useEffect(() => {
    if (upToId && isFocused && !offline) {
      markRead({ upToId });
    }
  }, [isFocused, markRead, offline, upToId]);

  return newIds;
}
