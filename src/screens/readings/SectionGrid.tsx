import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_STATE_COLORS } from '../../components/readings/sectionColors';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { countSectionStates, type Section } from '../../features/readings/section';
import { useTheme } from '../../hooks/useTheme';
import { SectionCell } from './SectionCell';

const COLUMN_COUNT = 5;
const LEGEND_STATES = ['finished', 'taken', 'free'] as const;

export function GridLayout({ cells }: { cells: ReactElement[] }): ReactElement {
  const rows = Array.from({ length: cells.length / COLUMN_COUNT }, (_, rowIndex) =>
    cells.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
  return (
    <Column gap="sm">
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {row.map((cell) => (
            <Column key={cell.key} isFlexible>
              {cell}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

function SectionLegend({ sections }: { sections: Section[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const counts = countSectionStates(sections.map((section) => section.state));
  return (
    <Row isWrapping gap="xs" justify="space-between">
      {LEGEND_STATES.map((state) => (
        <Row key={state} gap="sm">
          <View style={[styles.swatch, { backgroundColor: colors[SECTION_STATE_COLORS[state]] }]} />
          <Text variant="caption" color="secondaryText">
            {t(`readings.counts.${state}`, { count: counts[state] })}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface SectionGridProps {
  sections: Section[];
  userId: string;
  /** Must keep its identity between renders, or every cell re-renders. */
  onSelect: (sectionNumber: number) => void;
}

export function SectionGrid({ sections, userId, onSelect }: SectionGridProps): ReactElement {
  const cells = sections.map((section) => (
    <SectionCell
      key={section.sectionNumber}
      section={section}
      isOwn={section.takenBy === userId}
      onSelect={onSelect}
    />
  ));
  return (
    <>
      <SectionLegend sections={sections} />
      <GridLayout cells={cells} />
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
