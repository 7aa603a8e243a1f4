import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ToggleRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Roles, UserSummary } from '../../../features/account/roles';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser';

interface RolesFormProps {
  user: UserSummary;
  isPending: boolean;
  error: Error | null;
  onSave: (changes: Partial<Roles>) => void;
}

export function RolesForm({ user, isPending, error, onSave }: RolesFormProps): ReactElement {
  const { t } = useTranslation();
  const [isMember, setIsMember] = useState(user.isMember);
  const [isStaff, setIsStaff] = useState(user.isStaff);
  const isOwnAccount = useCurrentUser()?.id === user.id;
  const changes = {
    ...(isMember !== user.isMember && { isMember }),
    ...(isStaff !== user.isStaff && { isStaff }),
  };

  return (
    <>
      <Column>
        <Text role="heading" variant="title">
          {user.displayName}
        </Text>
        <Text color="secondaryText">{user.email}</Text>
      </Column>
      {!user.isEmailVerified && <Banner message={t('account.members.unverifiedMessage')} />}
      <Card hasRows>
        <ToggleRow
          title={t('account.roles.member')}
          subtitle={t('account.members.memberDescription')}
          isOn={isMember}
          isDisabled={!user.isEmailVerified && !user.isMember}
          onChange={setIsMember}
        />
        <ToggleRow
          title={t('account.roles.staff')}
          subtitle={t('account.members.staffDescription')}
          isOn={isStaff}
          isDisabled={!user.isEmailVerified && !user.isStaff}
          onChange={setIsStaff}
        />
      </Card>
      {isOwnAccount && !isStaff && !error && (
        <Banner message={t('account.members.ownStaffWarning')} />
      )}
      <ErrorBanner error={error} />
      <Button
        label={t('common.save')}
        isDisabled={Object.keys(changes).length === 0}
        isLoading={isPending}
        onPress={() => onSave(changes)}
      />
    </>
  );
}
