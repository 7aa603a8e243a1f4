import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { CurrentUser } from '../../features/account/userProfile';
import type { GroupReading } from '../../features/readings/groupReading';
import {
  closeReadingContract,
  removeReadingContract,
} from '../../features/readings/readingContracts';
import {
  canCloseReading,
  canEditReading,
  isOrganiser,
} from '../../features/readings/readingPermissions';
import { useCallable } from '../../hooks/useCallable';
import { ConfirmationStep } from './ConfirmationStep';

const CONTRACTS = { close: closeReadingContract, remove: removeReadingContract };

type DestructiveAction = keyof typeof CONTRACTS;

interface ReadingMenuProps {
  isOpen: boolean;
  reading: GroupReading;
  user: CurrentUser;
  onClose: () => void;
}

export function ReadingMenu({ isOpen, reading, user, onClose }: ReadingMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<DestructiveAction | null>(null);
  const { id: readingId, title, intention, dueDate } = reading;
  const mutation = useCallable(CONTRACTS[action ?? 'close']);

  function closeMenu(): void {
    mutation.reset();
    setAction(null);
    onClose();
  }

  function openScreen(name: 'ReadingHolders' | 'ReadingReport'): void {
    closeMenu();
    navigation.navigate(name, { readingId });
  }

  function openEditForm(): void {
    closeMenu();
    navigation.navigate('ReadingForm', { readingId, initialValues: { title, intention, dueDate } });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={action ? t(`readings.menu.${action}Title`) : title || t('readings.untitled')}
      isPending={mutation.isPending}
      onClose={closeMenu}
    >
      {action ? (
        <>
          <ErrorBanner error={mutation.error} />
          <ConfirmationStep
            message={t(`readings.menu.${action}Message`)}
            confirmLabel={t(`readings.menu.${action}`)}
            isPending={mutation.isPending}
            onConfirm={() => mutation.mutate({ readingId }, { onSuccess: closeMenu })}
            onCancel={closeMenu}
          />
        </>
      ) : (
        <Card hasRows>
          {isOrganiser(reading, user) && (
            <ListRow
              icon={Users}
              title={t('readings.menu.holders')}
              onPress={() => openScreen('ReadingHolders')}
            />
          )}
          {canEditReading(reading, user) && (
            <ListRow icon={Pencil} title={t('readings.menu.edit')} onPress={openEditForm} />
          )}
          {!isOrganiser(reading, user) && (
            <ListRow
              icon={Flag}
              title={t('readings.menu.report')}
              onPress={() => openScreen('ReadingReport')}
            />
          )}
          {canCloseReading(reading, user) && (
            <ListRow
              isDestructive
              icon={Lock}
              title={t('readings.menu.close')}
              onPress={() => setAction('close')}
            />
          )}
          {user.isStaff && (
            <ListRow
              isDestructive
              icon={Trash}
              title={t('readings.menu.remove')}
              onPress={() => setAction('remove')}
            />
          )}
        </Card>
      )}
      {!action && <Button variant="secondary" label={t('common.cancel')} onPress={closeMenu} />}
    </Sheet>
  );
}
