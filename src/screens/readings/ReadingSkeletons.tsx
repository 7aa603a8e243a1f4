import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { SECTION_NUMBERS } from '../../features/readings/section';
import { radii } from '../../theme/layout';
import { CELL_HEIGHT } from './SectionCell';
import { GridLayout } from './SectionGrid';

export function ReadingCardSkeleton(): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Skeleton width="55%" height={22} />
        <Skeleton width="80%" />
        <Skeleton height={14} />
        <Skeleton width="45%" />
      </Column>
    </Card>
  );
}

export function ReadingDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={100} radius={radii.card} />
      <Skeleton height={20} />
      <GridLayout
        cells={SECTION_NUMBERS.map((sectionNumber) => (
          <Skeleton key={sectionNumber} height={CELL_HEIGHT} radius={radii.field} />
        ))}
      />
    </>
  );
}
