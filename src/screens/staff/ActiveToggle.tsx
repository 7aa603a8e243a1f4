import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';

/** Publishes or retires an item. Content is never deleted: orders and devices refer to it. */
export function ActiveToggle<Values extends { active: boolean }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'active' as FieldPath<Values> });
  return (
    <Card hasRows>
      <ToggleRow
        title={t('staff.active')}
        subtitle={t('staff.activeHint')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
