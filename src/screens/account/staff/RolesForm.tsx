import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ToggleRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { setUserRolesContract, type UserSummary } from '../../../features/account/roles';
import { useCurrentUser } from '../../../hooks/account/useCurrentUser';
import { USER_SEARCH_KEY } from '../../../hooks/account/useUserSearch';
import { useCallable } from '../../../hooks/useCallable';
import { showToast } from '../../../store/toastStore';

interface RolesFormProps {
  user: UserSummary;
  onSaved: () => void;
}

export function RolesForm({ user, onSaved }: RolesFormProps): ReactElement {
  const { t } = useTranslation();
  const [isMember, setIsMember] = useState(user.isMember);
  const [isStaff, setIsStaff] = useState(user.isStaff);
  const isOwnAccount = useCurrentUser()?.id === user.id;
  const roleChange = useCallable(setUserRolesContract, USER_SEARCH_KEY);

  const changes = {
    ...(isMember !== user.isMember && { isMember }),
    ...(isStaff !== user.isStaff && { isStaff }),
  };

  function confirmSave(): void {
    onSaved();
    showToast(t('account.members.saved'));
  }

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
      {isOwnAccount && !isStaff && !roleChange.error && (
        <Banner message={t('account.members.ownStaffWarning')} />
      )}
      <ErrorBanner error={roleChange.error} />
      <Button
        label={t('common.save')}
        isDisabled={Object.keys(changes).length === 0}
        isLoading={roleChange.isPending}
        onPress={() =>
          roleChange.mutate({ userId: user.id, ...changes }, { onSuccess: confirmSave })
        }
      />
    </>
  );
}
