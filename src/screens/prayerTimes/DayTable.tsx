import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Card } from '../../components/Card';
import type { PrayerDay } from '../../features/prayerTimes/prayerDay';
import { useCurrentDay } from '../../hooks/prayerTimes/useCurrentDay';
import { useTheme } from '../../hooks/useTheme';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/layout';

/** The distance from the card's edge to a row's content, to which a table's headings align. */
export const ROW_INSET = spacing.sm;

const ROWS_ABOVE_TODAY = 2;

interface DayTableProps<Day> {
  days: Day[];
  renderRow: (day: Day, isToday: boolean) => ReactNode;
}

/** A month of rows that opens scrolled to today's, which is highlighted. */
export function DayTable<Day extends PrayerDay>({
  days,
  renderRow,
}: DayTableProps<Day>): ReactElement {
  const { colors } = useTheme();
  const today = useCurrentDay()?.date;
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - spacing.sm - ROWS_ABOVE_TODAY * layout.height);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Card hasRows style={styles.card}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {days.map((day) => {
          const isToday = day.date === today;
          return (
            <View
              key={day.date}
              onLayout={isToday ? scrollToRow : undefined}
              style={[styles.row, isToday && { backgroundColor: colors.brandTint }]}
            >
              {renderRow(day, isToday)}
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  content: { paddingVertical: spacing.sm },
  row: { marginHorizontal: ROW_INSET, borderRadius: radii.field },
});
