import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { StoreList } from '../../components/orders/StoreList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabRoutes } from '../../navigation/routes';
import { AudioList } from '../audio/AudioList';
import { FreeBookList } from './FreeBookList';

const SEGMENTS = ['store', 'freeBooks', 'audio'] as const;

export function LibraryScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Library'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A link can carry any value.
  const segment = SEGMENTS.find((value) => value === route.params?.segment) ?? 'freeBooks';
  const setSegment = (value: typeof segment): void => tabNavigation.setParams({ segment: value });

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
