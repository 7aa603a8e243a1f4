import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SectionState } from '../../features/readings/section';
import { useTheme } from '../../hooks/useTheme';
import { SECTION_STATE_COLORS } from './sectionColors';

/** A bar per section. The card states the same counts in words, so screen readers skip it. */
export function SectionStrip({ states }: { states: SectionState[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.strip}>
      {states.map((state, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor: colors[SECTION_STATE_COLORS[state]] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 3, marginVertical: 2 },
  bar: { flex: 1, height: 14, borderRadius: 3 },
});
