import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SignInGate } from '../../components/SignInGate';
import { CardSkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Section } from '../../features/readings/section';
import { useReadingDetail, type ReadingDetail } from '../../hooks/readings/useReadingDetail';
import { useSectionHolders } from '../../hooks/readings/useSectionHolders';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { ReadingNotFound } from './ReadingNotFound';

interface HolderGroupProps {
  state: 'taken' | 'finished';
  sections: Section[];
  getHolderName: (section: Section) => string;
}

function HolderGroup({ state, sections, getHolderName }: HolderGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const groupSections = sections.filter((section) => section.state === state);
  if (groupSections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`readings.holders.${state}`, { count: groupSections.length })} />
      <Card style={styles.group}>
        {groupSections.map((section) => (
          <Row key={section.sectionNumber} accessible isWrapping gap="sm" justify="space-between">
            <Column style={styles.holder}>
              <Text variant="bodyStrong">{getHolderName(section)}</Text>
              {section.isAssigned && (
                <Text variant="caption" color="secondaryText">
                  {t('readings.holders.assigned')}
                </Text>
              )}
            </Column>
            <Badge
              tone={state === 'taken' ? 'accent' : 'brand'}
              label={t('readings.sectionTitle', { sectionNumber: section.sectionNumber })}
            />
          </Row>
        ))}
      </Card>
    </>
  );
}

function HolderList({ detail }: { detail: ReadingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSectionHolders(detail);

  function getHolderName({ sectionNumber, initials }: Section): string {
    const name = query.data?.find((holder) => holder.sectionNumber === sectionNumber)?.name;
    return name ?? (query.isPlaceholderData ? initials : null) ?? t('readings.holders.erasedName');
  }

  if (detail.sections.every((section) => section.state === 'free')) {
    return (
      <EmptyState
        icon={Users}
        title={t('readings.holders.emptyTitle')}
        message={t('readings.holders.emptyMessage')}
        action={{ label: t('readings.holders.emptyAction'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<CardSkeleton />}>
      {() => (
        <>
          <HolderGroup state="taken" sections={detail.sections} getHolderName={getHolderName} />
          <HolderGroup state="finished" sections={detail.sections} getHolderName={getHolderName} />
        </>
      )}
    </QueryView>
  );
}

function LiveHolderList({
  readingId,
  userId,
}: {
  readingId: string;
  userId: string;
}): ReactElement {
  const query = useReadingDetail(readingId, userId);
  return (
    <QueryView query={query} skeleton={<CardSkeleton />}>
      {(detail) => (detail ? <HolderList detail={detail} /> : <ReadingNotFound />)}
    </QueryView>
  );
}

/** Shows the organiser who holds each section, by full name. */
export function ReadingHoldersScreen({ route }: ScreenProps<'ReadingHolders'>): ReactElement {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('readings.menu.holders')} />;
  return (
    <SignInGate
      header={header}
      icon={Users}
      title={t('readings.guest.title')}
      message={t('readings.guest.invitedMessage')}
    >
      {(user) => (
        <Screen header={header}>
          <LiveHolderList readingId={route.params.readingId} userId={user.id} />
        </Screen>
      )}
    </SignInGate>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.lg }, holder: { flexShrink: 1 } });
