import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

/** Returns "just now", "5 minutes ago" or "3 days ago". */
export function formatTimeAgo(isoTime: string): string {
  if (differenceInMinutes(Date.now(), isoTime) < 1) return 'just now';
  return formatDistanceToNowStrict(isoTime, { addSuffix: true });
}
