import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii } from '../theme/layout';
import { Card } from './Card';
import { Column } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A still block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.small,
}: SkeletonProps): ReactElement {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark ? colors.progressTrack : colors.controlBackground;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

/** Announces its skeletons to screen readers as one "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {children}
    </Column>
  );
}

/** A card with a title and two lines of text. */
export function CardSkeleton(): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Skeleton width="55%" height={20} />
        <Skeleton />
        <Skeleton width="75%" />
      </Column>
    </Card>
  );
}
