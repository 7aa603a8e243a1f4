import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { CurrentUser } from '../../features/account/userProfile';
import { createInvitation } from '../../features/readings/invitation';
import type { ReadingDetail } from '../../hooks/readings/useReadingDetail';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { ReadingMenu } from './ReadingMenu';

interface ReadingHeaderProps {
  detail: ReadingDetail;
  user: CurrentUser;
}

export function ReadingHeader({ detail, user }: ReadingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { shareDialog, websiteUrl } = useServices();
  const language = useLanguage();
  const showError = useErrorToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { reading } = detail;

  function shareInvitation(): void {
    shareDialog.shareText(createInvitation({ ...detail, websiteUrl, language })).catch(showError);
  }

  return (
    <View>
      <ScreenHeader title={reading.title || t('readings.untitled')}>
        {reading.status === 'open' && (
          <IconButton icon={Share2} label={t('readings.detail.invite')} onPress={shareInvitation} />
        )}
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      </ScreenHeader>
      <ReadingMenu
        isOpen={isMenuOpen}
        reading={reading}
        user={user}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
