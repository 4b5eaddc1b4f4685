import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** Such as "2 hours ago". A clock that was put back gives "a few seconds ago", never a time to come. */
export function timeAgo(then: number, now: number): string {
    return dayjs(Math.min(then, now)).from(now);
}
