import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { CurrentUser } from '../../features/account/userProfile';
import { useSignOut } from '../../hooks/account/useSignOut';
import { DeletionSheet } from './DeletionSheet';

interface AccountActionsProps {
  /** Null for a guest, who gets no rows. The sheets stay mounted, so that they can close. */
  user: CurrentUser | null;
}

export function AccountActions({ user }: AccountActionsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const signOut = useSignOut();
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {user && (
        <>
          <SectionTitle title={t('account.profile.accountSection')} />
          <Card hasRows>
            <ListRow
              icon={LogOut}
              title={t('account.profile.signOut')}
              trailing={null}
              onPress={() => setOpenSheet('signOut')}
            />
            {user.status === 'active' && (
              <ListRow
                icon={Trash2}
                title={t('account.deletion.action')}
                trailing={null}
                isDestructive
                onPress={() => setOpenSheet('deletion')}
              />
            )}
          </Card>
        </>
      )}
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        title={t('account.profile.signOutTitle')}
        message={t('account.profile.signOutMessage')}
        confirmLabel={t('account.profile.signOut')}
        isPending={signOut.isPending}
        error={signOut.error}
        onConfirm={() => user && signOut.mutate(user.id, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      <DeletionSheet isOpen={openSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
}
