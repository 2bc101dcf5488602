import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import type { DatePickerProps } from '@/services/datePicker/types';

const ROW_HEIGHT = 34;
const PADDING_ROW_COUNT = 2;

interface WheelProps {
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

function Wheel({ min, max, value, onChange, formatValue = String }: WheelProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: (value - min) * ROW_HEIGHT, animated: false });
  }, [min, value]);

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.wheel}
    >
      {Array.from({ length: max - min + 1 }, (_, index) => min + index).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.row}
        >
          <Text
            variant="bodyLarge"
            weight={option === value ? 'bold' : 'regular'}
            tone={option === value ? 'text' : 'secondaryText'}
          >
            {formatValue(option)}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

/** Looks like the iOS wheel. Pressing a row selects it. */
export function FakeDatePicker({ value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  const styles = useStyles();
  const { language } = useTranslation().i18n;
  const [year = 0, month = 0, day = 0] = value.split('-').map(Number);
  const getDayCount = (inYear: number, inMonth: number) => new Date(inYear, inMonth, 0).getDate();

  function changeDate(changes: { year?: number; month?: number; day?: number }) {
    const next = { year, month, day, ...changes };
    const validDay = Math.min(next.day, getDayCount(next.year, next.month));
    const date = new Date(Date.UTC(next.year, next.month - 1, validDay)).toISOString().slice(0, 10);
    onChange(date > maximumDate ? maximumDate : date);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      <Wheel
        min={1}
        max={getDayCount(year, month)}
        value={day}
        onChange={(option) => changeDate({ day: option })}
      />
      <Wheel
        min={1}
        max={12}
        value={month}
        onChange={(option) => changeDate({ month: option })}
        formatValue={(option) =>
          new Date(year, option - 1).toLocaleString(language, { month: 'long' })
        }
      />
      <Wheel
        min={Number(minimumDate.slice(0, 4))}
        max={Number(maximumDate.slice(0, 4))}
        value={year}
        onChange={(option) => changeDate({ year: option })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flexDirection: 'row', height: (2 * PADDING_ROW_COUNT + 1) * ROW_HEIGHT },
  selection: {
    position: 'absolute',
    top: PADDING_ROW_COUNT * ROW_HEIGHT,
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceMuted,
  },
  wheel: { paddingVertical: PADDING_ROW_COUNT * ROW_HEIGHT },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
