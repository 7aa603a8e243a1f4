import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { QueryBanner } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { buildPrivacyNotice } from '../../features/account/privacyNotice';
import { EMPTY_FOUNDATION_SETTINGS } from '../../features/foundation/foundationSettings';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import { useLanguage } from '../../hooks/useLanguage';

/** The text ships with the app, so it is readable before the foundation's details have loaded. */
export function PrivacyNoticeScreen(): ReactElement {
  const foundation = useFoundationSettings();
  const notice = buildPrivacyNotice(useLanguage(), foundation.data ?? EMPTY_FOUNDATION_SETTINGS);

  return (
    <Screen header={<ScreenHeader title={notice.title} />}>
      {!foundation.data && <QueryBanner query={foundation} />}
      {notice.sections.map(({ id, heading, paragraphs, details }) => (
        <Card key={id}>
          <Column gap="md">
            <Text role="heading" variant="heading" color="brandText">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
            {details.map(({ label, value }) => (
              <Column key={label}>
                <Text variant="caption" color="secondaryText">
                  {label}
                </Text>
                <Text selectable variant="bodyStrong">
                  {value}
                </Text>
              </Column>
            ))}
          </Column>
        </Card>
      ))}
      <Text variant="caption" color="secondaryText" align="center">
        {notice.versionLabel}
      </Text>
    </Screen>
  );
}
