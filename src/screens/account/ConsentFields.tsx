import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormCheckbox } from '../../components/FormFields';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import type { NewProfile } from '../../features/account/registration';

/** The privacy notice with its two boxes, for a form under a `FormProvider`. */
export function ConsentFields(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = useFormContext<NewProfile>();
  return (
    <Column gap="xs">
      <Card hasRows>
        <ListRow
          icon={ShieldCheck}
          title={t('account.privacy.title')}
          subtitle={t('account.register.noticeSummary')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
      <FormCheckbox
        control={control}
        name="hasReadNotice"
        label={t('account.register.acknowledgement')}
      />
      <FormCheckbox
        control={control}
        name="hasGivenConsent"
        label={t('account.register.consent')}
      />
    </Column>
  );
}
