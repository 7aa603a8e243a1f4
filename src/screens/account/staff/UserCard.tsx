import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { UserSummary } from '../../../features/account/roles';
import { RoleBadges } from '../RoleBadges';

interface UserCardProps {
  user: UserSummary;
  onPress: () => void;
}

export function UserCard({ user, onPress }: UserCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Column isFlexible gap="sm">
          <Column>
            <Text variant="bodyStrong">{user.displayName}</Text>
            <Text variant="caption" color="secondaryText">
              {user.email}
            </Text>
          </Column>
          <RoleBadges roles={user} />
          {!user.isEmailVerified && (
            <Row>
              <Badge tone="neutral" label={t('account.members.unverified')} />
            </Row>
          )}
        </Column>
        <Icon glyph={ChevronRight} color="secondaryText" size={20} />
      </Row>
    </Card>
  );
}

export function UserCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="45%" />
      <Skeleton width="70%" />
      <Skeleton width="30%" height={28} />
    </Card>
  );
}
