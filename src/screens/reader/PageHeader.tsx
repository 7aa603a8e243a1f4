import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { PageBookmark } from '../../hooks/reader/usePageBookmark';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../theme/layout';

interface PageHeaderProps {
  title: string;
  hasControls: boolean;
  pageBookmark: PageBookmark;
  onShowControls: () => void;
  onSearch: () => void;
}

/** The running title, which the top controls replace at the same height. */
export function PageHeader({
  title,
  hasControls,
  pageBookmark,
  onShowControls,
  onSearch,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBookmarked, canToggle, toggleBookmark } = pageBookmark;

  return (
    <View style={styles.header}>
      {hasControls ? (
        <Row gap="sm">
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            style={styles.heading}
          >
            {title}
          </Text>
          <IconButton icon={Search} label={t('reader.search.title')} onPress={onSearch} />
          <IconButton
            icon={Bookmark}
            label={t(isBookmarked ? 'reader.bookmarks.remove' : 'reader.bookmarks.add')}
            isFilled={isBookmarked}
            isDisabled={!canToggle}
            onPress={toggleBookmark}
          />
        </Row>
      ) : (
        <>
          <Touchable
            aria-label={t('reader.showControls', { title })}
            onPress={onShowControls}
            style={styles.title}
          >
            <Text variant="caption" color="secondaryText" align="center" numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
          {isBookmarked && (
            <View
              accessible
              role="img"
              aria-label={t('reader.bookmarks.onPage')}
              style={styles.mark}
            >
              <Icon glyph={Bookmark} isFilled />
            </View>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: MIN_TOUCH_SIZE + 2 * spacing.md,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  heading: { flex: 1, marginLeft: spacing.xs, textAlign: 'left' },
  title: { flex: 1, justifyContent: 'center', paddingHorizontal: MIN_TOUCH_SIZE },
  mark: { position: 'absolute', right: SCREEN_MARGIN, width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
