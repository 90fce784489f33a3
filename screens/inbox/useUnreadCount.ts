import { useInboxInfiniteQuery } from '../../api/notifications';

export function useUnreadCount(): number {
  return useInboxInfiniteQuery().data?.pages[0]?.unreadCount ?? 0;
}
