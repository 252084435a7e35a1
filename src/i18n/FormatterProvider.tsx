import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';

import type { UnitSettings } from '@/lib/units';

import { is24HourLanguage } from './deviceLocale';
import { createFormatter, type Formatter } from './formatter';

const FormatterContext = createContext<Formatter | undefined>(undefined);

export function FormatterProvider({
  weightUnit,
  tempUnit,
  children,
}: PropsWithChildren<UnitSettings>): ReactNode {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();

  const formatter = useMemo(
    () =>
      createFormatter(
        {
          languageTag,
          decimalSeparator: decimalSeparator ?? '.',
          groupSeparator: digitGroupingSeparator ?? '',
          is24HourClock: uses24hourClock ?? is24HourLanguage(languageTag),
          timeZone: timeZone ?? undefined,
        },
        { weightUnit, tempUnit },
      ),
    [
      languageTag,
      decimalSeparator,
      digitGroupingSeparator,
      uses24hourClock,
      timeZone,
      weightUnit,
      tempUnit,
    ],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter must be called inside FormatterProvider');
  return formatter;
}
