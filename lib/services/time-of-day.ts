export interface TimeOfDay {
  hour: number;
  minute: number;
}

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

export function parseTimeOfDay(time: string): TimeOfDay {
  const match = TIME_PATTERN.exec(time);
  if (!match) throw new RangeError(`time must be "HH:mm", received "${time}"`);
  return { hour: Number(match[1]), minute: Number(match[2]) };
}

export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Uses 15 January, because on a day with a daylight saving change some times do not exist. */
export function convertTimeToDate(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(new Date().getFullYear(), 0, 15, hour, minute);
}
