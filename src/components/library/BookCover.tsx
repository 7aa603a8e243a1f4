import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import type { Book } from '../../features/library/book';
import { useMediaUrl } from '../../hooks/library/useMediaUrl';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { coverColors } from '../../theme/coverColors';
import { radii } from '../../theme/layout';
import { fonts } from '../../theme/typography';
import { Skeleton } from '../Skeleton';

const COVER_ASPECT_RATIO = 9 / 13;
const LIST_COVER_WIDTH = 72;
const NARROW_LIST_COVER_WIDTH = 52;
const MIN_WIDTH_WITH_AUTHOR = 110;

// Literata's letters average about 0.6 em.
const LETTER_WIDTH_EM = 0.62;

interface BookCoverProps {
  book: Pick<Book, 'title' | 'author' | 'coverKey'>;
  /** Defaults to a list's width, which is smaller where the text beside it needs the room. */
  width?: number;
}

function useListCoverWidth(): number {
  return useIsNarrowScreen() ? NARROW_LIST_COVER_WIDTH : LIST_COVER_WIDTH;
}

function pickBackgroundColor(title: string): string | undefined {
  const checksum = [...title].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return coverColors.backgrounds[checksum % coverColors.backgrounds.length];
}

/** The largest size at which the title's longest word fits on a line, and all of it on about three. */
function getTitleFontSize(title: string, lineWidth: number): number {
  const letterCount = Math.max(
    7,
    Math.min(title.length / 2.5, 16),
    ...title.split(/[\s-]/).map((word) => word.length),
  );
  return lineWidth / (letterCount * LETTER_WIDTH_EM);
}

/**
 * The image lies over a typographic cover, which therefore shows while the image loads, and
 * wherever it is missing or fails. Screen readers skip it: the title is always beside it.
 */
export function BookCover({ book, width: fixedWidth }: BookCoverProps): ReactElement {
  const listWidth = useListCoverWidth();
  const width = fixedWidth ?? listWidth;
  const imageUrl = useMediaUrl(book.coverKey);
  const padding = width * 0.11;
  const fontSize = getTitleFontSize(book.title, width - 2 * padding);
  const backgroundColor = pickBackgroundColor(book.title);

  return (
    <View aria-hidden style={[styles.cover, { width, backgroundColor }]}>
      <View style={[styles.labels, { padding, paddingTop: padding * 1.5 }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={4}
          style={[styles.title, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {book.title}
        </Text>
        {width >= MIN_WIDTH_WITH_AUTHOR && (
          <Text allowFontScaling={false} numberOfLines={2} style={styles.author}>
            {book.author}
          </Text>
        )}
      </View>
      {imageUrl && (
        // The key stops a recycled row from showing the previous book's image.
        <Image key={imageUrl} source={{ uri: imageUrl }} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
    </View>
  );
}

export function BookCoverSkeleton({
  width: fixedWidth,
}: Pick<BookCoverProps, 'width'>): ReactElement {
  const listWidth = useListCoverWidth();
  const width = fixedWidth ?? listWidth;
  return <Skeleton width={width} height={width / COVER_ASPECT_RATIO} />;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, overflow: 'hidden', borderRadius: radii.small },
  // Sets a white cover apart from a white card.
  edge: { borderWidth: 1, borderColor: coverColors.edge, borderRadius: radii.small },
  labels: { flex: 1, justifyContent: 'space-between' },
  title: { fontFamily: fonts.serifStrong, color: coverColors.text },
  author: { fontFamily: fonts.serif, fontSize: 11, lineHeight: 15, color: coverColors.text },
});
