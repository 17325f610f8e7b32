import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isChiefOrOwner } from '../../../domain/permissions';
import { useMember } from '../../context/MemberContext';
import type { CuppingFormValues } from '../../hooks/cuppings/useCuppingForm';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { ParticipantsField } from './ParticipantsField';

/** Who takes part, and whether they see the beans. */
export function VisibilityFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<CuppingFormValues>();
  const { field: shared } = useController({ control, name: 'shared' });
  const { field: blind } = useController({ control, name: 'blind' });
  const canShare = isChiefOrOwner(useMember());

  return (
    <Card variant="list">
      {/* A chief who has become a barista keeps the switch until it is turned off. */}
      {canShare || shared.value ? (
        <SwitchRow
          title={t('cuppings.share.title')}
          subtitle={shared.value ? undefined : t('cuppings.share.personalHint')}
          value={shared.value}
          onChange={shared.onChange}
        />
      ) : (
        <ListRow title={t('cuppings.share.personal')} subtitle={t('cuppings.share.personalHint')} />
      )}
      {canShare && shared.value && <ParticipantsField />}
      <SwitchRow
        title={t('cuppings.blind.title')}
        subtitle={t(blind.value ? 'cuppings.blind.onHint' : 'cuppings.blind.offHint')}
        value={blind.value}
        onChange={blind.onChange}
      />
    </Card>
  );
}
