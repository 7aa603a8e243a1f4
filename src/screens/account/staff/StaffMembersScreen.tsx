import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { setUserRolesContract, type UserSummary } from '../../../features/account/roles';
import { useUserSearch, USER_SEARCH_KEY } from '../../../hooks/account/useUserSearch';
import { useCallable } from '../../../hooks/useCallable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { showToast } from '../../../store/toastStore';
import { RolesForm } from './RolesForm';
import { UserCard, UserCardSkeleton } from './UserCard';

export function StaffMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const emailPrefix = useDebouncedValue(searchText.trim());
  const users = useUserSearch(emailPrefix);
  const roleChange = useCallable(setUserRolesContract, USER_SEARCH_KEY);
  const closeSheet = (): void => setSelectedUser(null);

  function selectUser(user: UserSummary): void {
    Keyboard.dismiss();
    roleChange.reset();
    setSelectedUser(user);
  }

  function handleSaveSuccess(): void {
    closeSheet();
    showToast(t('account.members.saved'));
  }

  return (
    <Screen
      hasList
      header={
        <>
          <ScreenHeader title={t('account.members.title')} />
          <SearchField
            label={t('account.members.search')}
            inputMode="email"
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
    >
      <List
        query={users}
        scrollResetKey={emailPrefix}
        header={emailPrefix === '' && <SectionTitle title={t('account.members.currentHolders')} />}
        renderItem={(user) => <UserCard user={user} onPress={() => selectUser(user)} />}
        skeleton={<UserCardSkeleton />}
        emptyState={
          <EmptyState
            icon={UserSearch}
            title={t('account.members.notFoundTitle')}
            message={t('account.members.notFoundMessage')}
            action={{ label: t('common.clearSearch'), onPress: () => setSearchText('') }}
          />
        }
      />
      <Sheet isOpen={selectedUser !== null} isPending={roleChange.isPending} onClose={closeSheet}>
        {selectedUser && (
          <RolesForm
            key={selectedUser.id}
            user={selectedUser}
            isPending={roleChange.isPending}
            error={roleChange.error}
            onSave={(changes) =>
              roleChange.mutate(
                { userId: selectedUser.id, ...changes },
                { onSuccess: handleSaveSuccess },
              )
            }
          />
        )}
      </Sheet>
    </Screen>
  );
}
