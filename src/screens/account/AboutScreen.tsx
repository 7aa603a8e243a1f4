import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  CITY_DATA_CREDIT,
  DESIGN_CREDITS,
  DISTRICT_DATA_CREDIT,
  getLicenceUrl,
  LIBRARIES_BY_LICENCE,
} from '../../features/account/credits';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme/layout';
import { AppMark } from './AppMark';

interface LicenceRowProps {
  title: string;
  subtitle: string;
  licence: string;
}

function LicenceRow({ title, subtitle, licence }: LicenceRowProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      title={title}
      subtitle={subtitle}
      trailing={<Icon glyph={ExternalLink} color="secondaryText" size={20} />}
      onPress={() => openLink(getLicenceUrl(licence))}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const foundationName = useFoundationSettings().data?.name;
  const dataCredits = [
    { ...CITY_DATA_CREDIT, description: t('account.about.cities') },
    { ...DISTRICT_DATA_CREDIT, description: t('account.about.districts') },
  ];

  return (
    <Screen header={<ScreenHeader title={t('account.about.title')} />}>
      <Card background="brand" style={styles.introduction}>
        <Row gap="lg">
          <AppMark />
          <Column isFlexible>
            <Text variant="largeTitle" color="textOnBrand">
              {t('common.appName')}
            </Text>
            <Text variant="caption" color="secondaryTextOnBrand">
              {[foundationName, t('account.about.version', { version })]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
        </Row>
        <Text color="textOnBrand">{t('account.about.description')}</Text>
      </Card>

      <SectionTitle title={t('account.about.data')} />
      <Card hasRows>
        {dataCredits.map(({ name, licence, description }) => (
          <LicenceRow
            key={name}
            title={name}
            subtitle={`${description} · ${licence}`}
            licence={licence}
          />
        ))}
      </Card>

      <SectionTitle title={t('account.about.design')} />
      <Card hasRows>
        {DESIGN_CREDITS.map(({ name, licence }) => (
          <LicenceRow key={name} title={name} subtitle={licence} licence={licence} />
        ))}
      </Card>

      <SectionTitle title={t('account.about.libraries')} />
      {Object.entries(LIBRARIES_BY_LICENCE).map(([licence, names]) => (
        <Card key={licence} hasRows>
          <LicenceRow title={licence} subtitle={t('account.about.licenceText')} licence={licence} />
          <Text variant="caption" color="secondaryText" style={styles.libraryNames}>
            {names.join('\n')}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.lg },
  libraryNames: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md, lineHeight: 24 },
});
