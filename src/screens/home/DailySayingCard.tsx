import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SayingCard } from '../../components/sayings/SayingCard';
import { CardSkeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFavourites } from '../../hooks/sayings/useFavourites';
import { useDailySaying } from '../../hooks/sayings/useSayings';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export function DailySayingCard(): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: saying, error, refetch } = useDailySaying();
  const favourites = useFavourites();

  if (saying) {
    const caption = `${t('sayings.daily')} · ${saying.category}`;
    return <SayingCard saying={saying} caption={caption} favourites={favourites} />;
  }
  if (saying === null) {
    return null;
  }
  if (error) {
    return (
      <Card>
        <Text variant="caption" color="secondaryText">
          {t('sayings.daily')}
        </Text>
        <Text>{getErrorMessage(error)}</Text>
        <Button variant="secondary" isCompact label={t('common.retry')} onPress={refetch} />
      </Card>
    );
  }
  return (
    <SkeletonGroup>
      <CardSkeleton />
    </SkeletonGroup>
  );
}
