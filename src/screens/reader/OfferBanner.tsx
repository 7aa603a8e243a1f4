import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import {
  findContentsEntry,
  getPercent,
  locatePosition,
  type VersionedManifest,
} from '../../features/reader/position';
import type { PositionOffer } from '../../hooks/reader/useBookProgress';

interface OfferBannerProps {
  manifest: VersionedManifest;
  offer: PositionOffer;
  onAccept: () => void;
  onDecline: () => void;
}

export function OfferBanner({
  manifest,
  offer,
  onAccept,
  onDecline,
}: OfferBannerProps): ReactElement {
  const { t } = useTranslation();
  // Without the book's text, a position from another version is approximate; a label needs no more.
  const location = locatePosition(offer.position, manifest, []);
  const title = findContentsEntry(manifest.contents, location)?.title;
  const percent = t('common.percent', { value: getPercent(offer.position.fraction) });
  const position = title ? `${title} · ${percent}` : percent;
  return (
    <Banner
      tone="brand"
      icon={BookOpen}
      message={t(`reader.offer.${offer.source}`, { position })}
      actions={[
        { label: t('reader.offer.accept'), onPress: onAccept },
        { label: t('reader.offer.decline'), onPress: onDecline },
      ]}
    />
  );
}
