import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getSectionRange } from '../../features/readings/sectionRanges';
import { spacing } from '../../theme/layout';

interface HeldSectionCardProps {
  sectionNumber: number;
  isPending: boolean;
  isDisabled: boolean;
  onFinish: () => void;
}

export function HeldSectionCard({
  sectionNumber,
  isPending,
  isDisabled,
  onFinish,
}: HeldSectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { firstPage, lastPage } = getSectionRange(sectionNumber);
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column accessible isFlexible>
          <Text variant="heading">{t('readings.heldSection', { sectionNumber })}</Text>
          <Text variant="caption" color="secondaryText">
            {t('readings.detail.pages', { firstPage, lastPage })}
          </Text>
        </Column>
        <Button
          isCompact
          icon={Check}
          label={t('readings.section.finish')}
          accessibleName={`${t('readings.section.finish')} (${t('readings.sectionTitle', { sectionNumber })})`}
          isLoading={isPending}
          isDisabled={isDisabled}
          onPress={onFinish}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingRight: spacing.md },
  button: { maxWidth: '60%' },
});
