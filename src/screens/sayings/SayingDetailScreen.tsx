import Heart from 'lucide-react-native/icons/heart';
import Quote from 'lucide-react-native/icons/quote';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFavourites } from '../../hooks/sayings/useFavourites';
import { useSayings } from '../../hooks/sayings/useSayings';
import { useShareSaying } from '../../hooks/sayings/useShareSaying';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';

export function SayingDetailScreen({
  route,
  navigation,
}: ScreenProps<'SayingDetail'>): ReactElement {
  const { t } = useTranslation();
  const sayings = useSayings();
  const favourites = useFavourites();
  const shareSaying = useShareSaying();
  const saying = sayings.data?.find(({ id }) => id === route.params.sayingId);
  const isFavourite = favourites.sayingIds.has(route.params.sayingId);
  const openAllSayings = (): void => navigation.push('Sayings');

  if (!saying) {
    return (
      <Screen header={<ScreenHeader title={t('sayings.detailTitle')} />}>
        <QueryView query={sayings} skeleton={<CardSkeleton />}>
          {() => (
            <EmptyState
              icon={Quote}
              title={t('sayings.notFoundTitle')}
              message={t('sayings.notFoundMessage')}
              action={{ label: t('sayings.showAll'), onPress: openAllSayings }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={t('sayings.detailTitle')}>
          <IconButton
            icon={Heart}
            isFilled={isFavourite}
            label={t(isFavourite ? 'sayings.removeFavourite' : 'sayings.addFavourite')}
            onPress={() => favourites.toggleFavourite(saying.id)}
          />
        </ScreenHeader>
      }
      footer={
        <Button icon={Share2} label={t('common.share')} onPress={() => shareSaying(saying)} />
      }
    >
      <Card background="brand" style={styles.card}>
        <Icon glyph={Quote} color="accentFill" size={28} />
        <Text variant="quote" color="textOnBrand" selectable style={styles.text}>
          {saying.text}
        </Text>
        <Column>
          <Text variant="heading" color="textOnBrand">
            {saying.author}
          </Text>
          {!!saying.sourceTitle && (
            <Text variant="caption" color="secondaryTextOnBrand">
              {saying.sourceTitle}
            </Text>
          )}
        </Column>
      </Card>
      <Card hasRows>
        <ListRow
          icon={UserPen}
          title={saying.author}
          subtitle={t('sayings.moreByAuthor')}
          onPress={() => navigation.push('Sayings', { author: saying.author })}
        />
        <ListRow
          icon={Tag}
          title={saying.category}
          subtitle={t('sayings.moreInCategory')}
          onPress={() => navigation.push('Sayings', { category: saying.category })}
        />
      </Card>
      <Card hasRows>
        <ListRow icon={Quote} title={t('sayings.showAll')} onPress={openAllSayings} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xxl },
  text: { fontSize: 22, lineHeight: 35 },
});
