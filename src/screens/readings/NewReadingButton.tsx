import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';

// Below this width, at a font scale of 1, the label would break the tab's title across lines.
const MIN_WIDTH_FOR_LABEL = 350;

export function NewReadingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('readings.list.newReading');
  const openForm = (): void => navigation.navigate('ReadingForm');

  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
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
