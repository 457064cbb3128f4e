import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../../components/Chip';
import { SectionHeader } from '../../components/Headers';
import { FieldError } from '../../components/TextField';
import { listWeekdays, type Weekday } from '../../domain/calendar';
import { useLocale } from '../../hooks/useLocale';

interface WeekdayFieldProps {
  weekdays: Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayField({ weekdays, onChange }: WeekdayFieldProps): ReactNode {
  const { firstWeekday, formatWeekday } = useLocale();

  function toggleWeekday(weekday: Weekday): void {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  return (
    <>
      <SectionHeader title="Repeat on" />
      <ChipGroup>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'long')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      {weekdays.length === 0 && <FieldError message="Choose at least one day." />}
    </>
  );
}
