import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { Inline } from '../../ui/stack';

interface Props {
  value: string | null | undefined;
  onChange: (dueAt: string | null) => void;
}

const daysOffered = 14;

/** A day and a whole hour, as keys: a wheel or a dial is too fine for gloves. */
export function DueChoices({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const earliest = addHours(now, 1);
  const [day, setDay] = useState(max([value ?? earliest, earliest]));

  const days = Array.from({ length: daysOffered }, (_, ahead) => addDays(earliest, ahead));
  const hours = eachHourOfInterval({ start: max([startOfDay(day), earliest]), end: endOfDay(day) });
  const nearDays = [t('tasks.due.today'), t('tasks.due.tomorrow')];

  return (
    <>
      <ChipRow>
        {days.map((each) => (
          <Chip
            key={each.toDateString()}
            label={nearDays[differenceInCalendarDays(each, now)] ?? format.date(each)}
            selected={isSameDay(each, day)}
            onPress={() => setDay(each)}
          />
        ))}
      </ChipRow>
      <Inline wrap>
        {hours
          .map((hour) => hour.toISOString())
          .map((dueAt) => (
            <Chip
              key={dueAt}
              label={format.time(dueAt)}
              selected={dueAt === value}
              onPress={() => onChange(dueAt)}
              style={styles.hour}
            />
          ))}
      </Inline>
      <Button kind="quiet" label={t('tasks.due.none')} onPress={() => onChange(null)} />
    </>
  );
}

const styles = StyleSheet.create({ hour: { flexBasis: '30%', flexGrow: 1, maxWidth: '32%' } });
