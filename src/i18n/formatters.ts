import { formats } from '@lingui/core';
import { useLingui } from '@lingui/react';

import { useServices } from '../services/services-context';
import { getLanguage } from './supported-locales';

export interface Formatters {
  readonly formatNumber: (value: number) => string;
  /** percentage is 0 to 100. */
  readonly formatPercentage: (percentage: number) => string;
  readonly formatSpeed: (speed: number) => string;
  /** localDate is "YYYY-MM-DD". */
  readonly formatDate: (localDate: string) => string;
  readonly formatWeekdayAndDate: (localDate: string) => string;
  readonly formatTime: (date: Date) => string;
}

export function useFormatters(): Formatters {
  const { i18n } = useLingui();
  const { systemSettings } = useServices();

  // The phone's region decides the date order and the 24-hour clock when it shares the language.
  const formatDateTime = (date: Date, options: Intl.DateTimeFormatOptions): string => {
    const regionalTag = systemSettings
      .getLanguageTags()
      .find((tag) => getLanguage(tag) === getLanguage(i18n.locale));
    return formats.date(regionalTag ?? i18n.locale, date, options);
  };

  return {
    formatNumber: (value) => i18n.number(value),
    formatPercentage: (percentage) => i18n.number(percentage / 100, { style: 'percent' }),
    formatSpeed: (speed) => `${i18n.number(speed, { minimumFractionDigits: 2 })}×`,
    formatDate: (localDate) => formatDateTime(parseLocalDate(localDate), DATE_OPTIONS),
    formatWeekdayAndDate: (localDate) =>
      formatDateTime(parseLocalDate(localDate), { ...DATE_OPTIONS, weekday: 'short' }),
    formatTime: (date) => formatDateTime(date, { hour: 'numeric', minute: '2-digit' }),
  };
}

// A calendar day has no time zone, so it is both parsed and formatted in UTC.
const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' } as const;

function parseLocalDate(localDate: string): Date {
  return new Date(`${localDate}T12:00:00Z`);
}
