import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Saying } from '../../features/sayings/saying';
import type { Favourites } from '../../hooks/sayings/useFavourites';
import { useShareSaying } from '../../hooks/sayings/useShareSaying';
import { spacing } from '../../theme/layout';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SayingCardProps {
  saying: Saying;
  caption: string;
  favourites: Favourites;
}

export function SayingCard({ saying, caption, favourites }: SayingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareSaying = useShareSaying();
  const isFavourite = favourites.sayingIds.has(saying.id);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('SayingDetail', { sayingId: saying.id })}>
        <Column gap="sm">
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
          <Text variant="quote" numberOfLines={8}>
            {saying.text}
          </Text>
        </Column>
      </Touchable>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="bodyStrong" color="accent">
            {saying.author}
          </Text>
          {!!saying.sourceTitle && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {saying.sourceTitle}
            </Text>
          )}
        </Column>
        <IconButton
          icon={Heart}
          isFilled={isFavourite}
          label={t(isFavourite ? 'sayings.removeFavourite' : 'sayings.addFavourite')}
          onPress={() => favourites.toggleFavourite(saying.id)}
        />
        <IconButton icon={Share2} label={t('common.share')} onPress={() => shareSaying(saying)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
