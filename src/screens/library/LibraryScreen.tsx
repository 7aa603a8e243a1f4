import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { StoreList } from '../../components/orders/StoreList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AudioList } from '../audio/AudioList';
import { FreeBookList } from './FreeBookList';

const SEGMENTS = ['store', 'freeBooks', 'audio'] as const;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('freeBooks');

  const header = (
    <>
      <TabHeader title={t('common.tabs.Library')}>
        <IconButton
          icon={Package}
          label={t('library.myOrders')}
          onPress={() => navigation.navigate('MyOrders')}
        />
      </TabHeader>
      <SegmentedControl
        segments={SEGMENTS.map((value) => ({ value, label: t(`library.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  return (
    <Screen header={header} hasList>
      {segment === 'store' && <StoreList onBrowseFreeBooks={() => setSegment('freeBooks')} />}
      {segment === 'freeBooks' && <FreeBookList onBrowseStore={() => setSegment('store')} />}
      {segment === 'audio' && <AudioList onBrowseBooks={() => setSegment('freeBooks')} />}
    </Screen>
  );
}
