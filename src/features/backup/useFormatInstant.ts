import { getLocalDate, getLocalTime, toRecordedTime } from '../../domain/recordedTime';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';

/** Returns the function that formats a UTC timestamp as "Jan 10, 2027 at 6:50 PM", in local time. */
export function useFormatInstant(): (timestamp: string) => string {
  const { clock } = useServices();
  const { formatDate, formatTime } = useLocale();
  return (timestamp) => {
    const time = toRecordedTime(new Date(timestamp), clock.getTimeZone());
    return `${formatDate(getLocalDate(time), 'shortWithYear')} at ${formatTime(getLocalTime(time))}`;
  };
}
