import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { getTableSamples } from '../../../domain/tableSamples';
import { useMember } from '../../context/MemberContext';
import { queryCreatorSamples } from '../../data/queries';
import { useQuery } from '../../hooks/useQuery';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { QueryFallback } from '../QueryFallback';
import { Sheet } from '../Sheet';

/** Shows the creator which pack each code stands for. Mount it only while it is shown. */
export function BlindKeySheet({ session, onDismiss }: { session: Session; onDismiss(): void }) {
  const { t } = useTranslation();
  const { documents, status } = useQuery(queryCreatorSamples(useMember(), session));
  const tableSamples = getTableSamples({ ...session, concealed: false }, documents);

  return (
    <Sheet
      isVisible
      title={t('session.blind.keyTitle')}
      onDismiss={onDismiss}
      footer={<Button label={t('session.blind.hideKey')} onPress={onDismiss} />}
    >
      <AppText color="onSurfaceVariant">{t('session.blind.keyMessage')}</AppText>
      {status === 'ready' ? (
        <Card variant="list">
          {tableSamples.map(
            ({ id, code, sample }) =>
              sample && (
                <ListRow
                  key={id}
                  leading={
                    <AppText variant="titleLarge" color="primary" isTabular>
                      {code}
                    </AppText>
                  }
                  title={sample.beanName}
                  subtitle={sample.packCode}
                />
              ),
          )}
        </Card>
      ) : (
        <QueryFallback status={status} />
      )}
    </Sheet>
  );
}
