import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import type { ScoreEditor } from '../../data/scoreEditor';
import { useCupperProgress } from '../../hooks/session/useCupperProgress';
import { useSessionTransition } from '../../hooks/session/useSessionTransition';
import { joinDetails } from '../../i18n/labels';
import { STATUS_TONES } from '../Badge';
import { Banner } from '../Banner';
import { CuppersSheet } from './CuppersSheet';

const STATUS_ICONS = { draft: CircleDashed, open: CircleDot, revealed: Eye, closed: Lock };

export function SessionStatusBar({ session, editor }: { session: Session; editor?: ScoreEditor }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cuppers = useCupperProgress(session);
  const transition = useSessionTransition(session, editor);
  // Start is the main button of a draft, so it is in the footer.
  const action = session.status === 'draft' ? undefined : transition;

  function getProgressText(): string | null {
    if (!cuppers) {
      return null;
    }
    if (session.status !== 'open') {
      return t('counts.cuppers', { count: cuppers.length });
    }
    const [firstCupper] = cuppers;
    return firstCupper && cuppers.length === 1
      ? t('session.progress.samples', {
          done: firstCupper.submittedCount,
          total: session.sampleIds.length,
        })
      : t('session.progress.cuppers', {
          done: cuppers.filter(cupper => cupper.isDone).length,
          total: cuppers.length,
        });
  }

  return (
    <>
      <Banner
        tone={STATUS_TONES[session.status]}
        icon={STATUS_ICONS[session.status]}
        title={joinDetails(t(`statuses.${session.status}`), getProgressText())}
        message={action?.disabled ? t('common.needsConnection') : undefined}
        action={action}
        onPress={cuppers ? () => setIsSheetOpen(true) : undefined}
        testID="session-status"
      />
      <CuppersSheet
        session={session}
        cuppers={cuppers ?? []}
        isVisible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  );
}
