import { shiftToLocalTime } from './localTime';

const DATE_STYLES = {
  /** 2:05 PM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 9 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Sat 9 Jan */
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Sat 9 Jan 2027 */
  fullDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface LocalePreferences {
  languageTag: string;
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null;
}

/** Formats an ISO date-time or epoch milliseconds as the local time at `utcOffsetMinutes`. */
export type DateFormatter = (instant: string | number, utcOffsetMinutes: number, style: DateStyle) => string;

export function createDateFormatter({ languageTag, uses24HourClock }: LocalePreferences): DateFormatter {
  // Constructing an Intl.DateTimeFormat crosses into native code on Hermes, so each style is built once.
  const formatsByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const hourOptions: Intl.DateTimeFormatOptions =
    uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };

  return (instant, utcOffsetMinutes, style) => {
    const format = (formatsByStyle[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      ...hourOptions,
      timeZone: 'UTC',
    }));
    return format.format(shiftToLocalTime(instant, utcOffsetMinutes));
  };
}
