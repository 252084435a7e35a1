import { type ReactNode, useState } from 'react';

import { formatRelativeDay } from '@/i18n/dayLabel';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/FormatterProvider';
import { t } from '@/i18n/i18n';
import {
  getMinuteOfDay,
  NOON_MIN,
  parseClockTime,
  setMinuteOfDay,
  stepTime,
} from '@/lib/clockTime';

import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { FieldError } from './FieldError';
import { TextField } from './TextField';

interface DayTimeFieldProps {
  label: string;
  /** Epoch milliseconds. Undefined while the typed text is unreadable, so it cannot be saved. */
  value: number | undefined;
  onChange: (value: number | undefined) => void;
  /** Start-of-day timestamps, one chip each. Without them the field takes only a time of day. */
  days?: readonly number[];
  error?: string;
}

interface TypedTime {
  text: string;
  value: number | undefined;
  /** The value before the first keystroke, which supplies the day and the default AM or PM. */
  baseTime: number;
}

function buildDayOptions(
  formatter: Formatter,
  days: readonly number[],
): { value: number; label: string }[] {
  return days.map((day) => ({ value: day, label: formatRelativeDay(formatter, day, Date.now()) }));
}

function readTypedTime({ locale }: Formatter, text: string, baseTime: number): TypedTime {
  const period = getMinuteOfDay(baseTime) < NOON_MIN ? 'am' : 'pm';
  const minuteOfDay = parseClockTime(text, locale.is24HourClock ? undefined : period);
  const value = minuteOfDay === undefined ? undefined : setMinuteOfDay(baseTime, minuteOfDay);
  return { text, value, baseTime };
}

/** Day chips above a time that can be typed, or stepped by a quarter of an hour. */
export function DayTimeField({
  label,
  value,
  onChange,
  days,
  error,
}: DayTimeFieldProps): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const [mountedAt] = useState(Date.now);
  const [lastTypedTime, setLastTypedTime] = useState<TypedTime>();
  // A value that the parent sets replaces the typed text.
  const typedTime = lastTypedTime?.value === value ? lastTypedTime : undefined;
  const time = value ?? typedTime?.baseTime ?? mountedAt;
  const valueText = value === undefined ? '' : formatter.formatTime(value);
  const message = value === undefined ? t('planner.timeField.unreadable') : error;

  function handleChangeText(text: string): void {
    const newTypedTime = readTypedTime(formatter, text, typedTime?.baseTime ?? time);
    setLastTypedTime(newTypedTime);
    onChange(newTypedTime.value);
  }

  function handleBlur(): void {
    if (value !== undefined) setLastTypedTime(undefined);
  }

  function handleSelect(newTime: number): void {
    setLastTypedTime(undefined);
    onChange(newTime);
  }

  function handleStep(direction: 1 | -1): void {
    const newTime = stepTime(time, direction);
    if (!days || days.includes(setMinuteOfDay(newTime, 0))) handleSelect(newTime);
  }

  return (
    <Column gap="md">
      {days && (
        <ChipGroup
          layout="scroll"
          label={t('planner.timeField.day', { label })}
          options={buildDayOptions(formatter, days)}
          value={setMinuteOfDay(time, 0)}
          onChange={(day) => handleSelect(setMinuteOfDay(day, getMinuteOfDay(time)))}
        />
      )}
      <Column gap="xs">
        <Text variant="label" color="textSecondary" align="center" aria-hidden>
          {label}
        </Text>
        <Row>
          <IconButton
            icon="remove"
            isRepeatable
            label={t('planner.timeField.earlier', { label })}
            onPress={() => handleStep(-1)}
          />
          <TextField
            isInline
            flex={1}
            label={label}
            value={typedTime?.text ?? valueText}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            error={message}
            textVariant={isCompact ? 'numberSmall' : 'number'}
            maxFontSizeMultiplier={1.15}
            textAlign="center"
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            maxLength={16}
          />
          <IconButton
            icon="add"
            isRepeatable
            label={t('planner.timeField.later', { label })}
            onPress={() => handleStep(1)}
          />
        </Row>
        <FieldError message={message} />
      </Column>
    </Column>
  );
}
