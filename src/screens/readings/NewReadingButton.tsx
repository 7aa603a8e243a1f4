import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

/** An icon alone where its label would break the tab's title across lines. */
export function NewReadingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const label = t('readings.list.newReading');
  const openForm = (): void => navigation.navigate('ReadingForm');

  return isNarrowScreen ? (
    <IconButton
      icon={Plus}
      label={label}
      color="textOnBrand"
      background="brand"
      onPress={openForm}
    />
  ) : (
    <Button isCompact icon={Plus} label={label} onPress={openForm} />
  );
}
