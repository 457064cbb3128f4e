import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Footnote } from '../../components/Footnote';
import { SectionHeader } from '../../components/Headers';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { listWeekdays, type Weekday } from '../../domain/calendar';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { formatWeekdays } from './formatWeekdays';

/** The circles cannot grow. The summary below them scales fully. */
const MAX_INITIAL_FONT_SCALE = 1.5;

interface WeekdayFieldProps {
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayField({ weekdays, onChange }: WeekdayFieldProps): ReactNode {
  const locale = useLocale();
  const { isNarrow } = useScreenSize();

  function toggleWeekday(weekday: Weekday): void {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  return (
    <>
      <SectionHeader title="Repeat" />
      {/* On a narrow phone, seven full touch targets need part of the screen's padding. */}
      <View className={`flex-row ${isNarrow ? '-mx-3.5 justify-evenly' : 'justify-between'}`}>
        {listWeekdays(locale.firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={locale.formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              className={`h-11 w-11 ${isNarrow ? 'p-1' : ''}`}
            >
              <View
                className={`flex-1 items-center justify-center rounded-full border ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
              >
                <Text
                  variant="smallStrong"
                  maxFontSizeMultiplier={MAX_INITIAL_FONT_SCALE}
                  color={isSelected ? 'primaryForeground' : 'text'}
                >
                  {locale.formatWeekday(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {weekdays.length === 0 ? (
        <FieldError message="Choose at least one day." />
      ) : (
        <Footnote>{formatWeekdays(weekdays, locale)}</Footnote>
      )}
    </>
  );
}
