import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { RamadanDay } from '../../features/prayerTimes/ramadan';
import { useServices } from '../../hooks/useServices';
import { radii, SCREEN_MARGIN } from '../../theme/layout';
import { ShareCard } from './ShareCard';
import { CARD_WIDTH } from './ShareCardArtwork';

function SharePreview({ day }: { day: RamadanDay }): ReactElement {
  const { t } = useTranslation();
  const { viewCapture, shareDialog } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const share = useMutation({
    mutationFn: async (card: View) => shareDialog.sharePngImage(await viewCapture.capturePng(card)),
  });

  return (
    <>
      {/* The corners are rounded outside the captured view: chat apps turn transparency black. */}
      <View style={styles.frame}>
        <View ref={cardRef} collapsable={false}>
          <ShareCard day={day} width={Math.min(CARD_WIDTH, windowWidth - 2 * SCREEN_MARGIN)} />
        </View>
      </View>
      {share.isError && <Banner tone="error" message={t('errors.shareCardFailed')} />}
      <Button
        icon={Share2}
        label={t('common.share')}
        isLoading={share.isPending}
        onPress={() => cardRef.current && share.mutate(cardRef.current)}
      />
    </>
  );
}

interface ShareCardSheetProps {
  /** Null closes the sheet. */
  day: RamadanDay | null;
  onClose: () => void;
}

export function ShareCardSheet({ day, onClose }: ShareCardSheetProps): ReactElement {
  return (
    <Sheet isOpen={day !== null} onClose={onClose}>
      {day && <SharePreview key={day.date} day={day} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.card, overflow: 'hidden' },
});
