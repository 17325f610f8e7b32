import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSubmittedScores } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { useComparison } from '../../hooks/comparison/useComparison';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { QueryFallback } from '../QueryFallback';
import { Sheet } from '../Sheet';
import { CuppingExportOptions } from './CuppingExportOptions';

export function ShareCuppingButton({ session }: { session: Session }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const title = t('exports.share.title');
  return (
    <>
      <IconButton icon={Share2} label={title} onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} onDismiss={() => setIsVisible(false)} title={title}>
        <ShareSheetContent session={session} />
      </Sheet>
    </>
  );
}

function ShareSheetContent({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { status, comparison } = useComparison(session);
  if (status !== 'ready') {
    return <QueryFallback status={status} />;
  }
  if (!hasSubmittedScores(comparison)) {
    return (
      <EmptyState
        illustration="cups"
        title={t('exports.share.emptyTitle')}
        message={t('exports.share.emptyMessage')}
      />
    );
  }
  return <CuppingExportOptions session={session} comparison={comparison} />;
}
