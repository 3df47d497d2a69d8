import { formatMonth } from '@miradouro/domain/dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useLanguage, useWords } from '../../lib/i18n/language';
import { useScheme } from '../../lib/theme/palette';
import { monthOf } from './filters';
import { words } from './words';

export interface MonthPickerProps {
  month: string | null;
  /** The months that have releases, in order, with how many each would show. */
  counts: ReadonlyMap<string, number>;
  onPick: (month: string | null) => void;
  onClose: () => void;
}

type Days = Record<'value' | 'minimumDate' | 'maximumDate', Date>;

function daysOf({ month, counts }: MonthPickerProps): Days {
  const [first = monthOf(new Date()), ...later] = counts.keys();
  return {
    value: parseISO(month ?? first),
    minimumDate: parseISO(first),
    maximumDate: endOfMonth(parseISO(later.at(-1) ?? first)),
  };
}

function AndroidDialog(props: MonthPickerProps): ReactNode {
  const say = useWords(words);
  // New props would turn the open dialog back to its first day.
  const [dialog] = useState(
    <DateTimePicker
      {...daysOf(props)}
      neutralButton={{ label: say.allMonths }}
      onValueChange={(_event, day) => props.onPick(monthOf(day))}
      onNeutralButtonPress={() => props.onPick(null)}
      onDismiss={props.onClose}
    />,
  );
  return dialog;
}

function WheelSheet(props: MonthPickerProps): ReactNode {
  const language = useLanguage();
  const days = daysOf(props);
  const [day, setDay] = useState(days.value);
  const say = words[language];
  const choices = (
    <>
      <Button
        wide
        kind="primary"
        label={say.show(formatMonth(monthOf(day), language))}
        onPress={() => props.onPick(monthOf(day))}
      />
      <Button wide label={say.allMonths} onPress={() => props.onPick(null)} />
    </>
  );
  return (
    <Sheet visible title={say.month} onClose={props.onClose} footer={choices}>
      <DateTimePicker
        {...days}
        value={day}
        display="spinner"
        locale={language === 'pt' ? 'pt-PT' : 'en-GB'}
        themeVariant={useScheme()}
        onValueChange={(_event, picked) => setDay(picked)}
        style={styles.wheels}
      />
    </Sheet>
  );
}

/** The system's picker chooses a day, which stands for its month. */
export const MonthPicker = Platform.OS === 'android' ? AndroidDialog : WheelSheet;

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
