import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useFormatDate } from '../../hooks/useFormatDate';
import type { ScreenProps } from '../../navigation/routes';
import { CONTENT_COLLECTIONS } from '../../services/firebase/staffContent';
import { ContentListScreen } from './ContentListScreen';

export function StaffSayingsScreen({ navigation }: ScreenProps<'StaffSayings'>): ReactElement {
  const formatDate = useFormatDate();
  return (
    <ContentListScreen
      content={CONTENT_COLLECTIONS.sayings}
      icon={Quote}
      describeItem={({ text, author, category, publishOn }) => ({
        title: text,
        titleVariant: 'serif',
        details: [author, category, publishOn && formatDate(publishOn, 'date')],
      })}
      onAdd={() => navigation.navigate('SayingForm')}
      onEdit={(saying) => navigation.navigate('SayingForm', { saying })}
    />
  );
}
