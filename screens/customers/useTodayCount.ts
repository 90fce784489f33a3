/** The count on the Customers tab. */
export function useTodayCount(): number {
  return 0;
}
