/** The first line of an export. A restore uses it to detect an export that was renamed. */
export const CSV_HEADER =
  'date,time,mood,triggers,energy,sleep_hours,steps,place,latitude,longitude,note';
