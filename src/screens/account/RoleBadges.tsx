import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import type { Roles } from '../../features/account/roles';

export function RoleBadges({ roles }: { roles: Roles }): ReactElement | null {
  const { t } = useTranslation();
  if (!roles.isMember && !roles.isStaff) {
    return null;
  }
  return (
    <Row gap="sm" isWrapping>
      {roles.isMember && <Badge label={t('account.roles.member')} />}
      {roles.isStaff && <Badge tone="accent" label={t('account.roles.staff')} />}
    </Row>
  );
}
