import { useTranslation } from 'react-i18next';

import type { Session } from '../../../domain/documents';
import { getMaximumTotal } from '../../../domain/scoring';
import { useFormatters } from '../../context/LanguageContext';
import { useTableSamples } from '../../hooks/useTableSamples';
import { HeroCard } from '../HeroCard';
import { SectionHeader } from '../SectionHeader';
import { SampleList } from './SampleList';
import { SetupTiles } from './SetupTiles';

/** The set-up and the samples, for a user who cannot score them. */
export function TableOverview({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const tableSamples = useTableSamples(session);
  return (
    <>
      <HeroCard
        overline={formatRelativeDate(session.date)}
        title={t('session.setup.form', {
          form: t(`forms.${session.form}`),
          max: getMaximumTotal(session),
        })}
      >
        <SetupTiles session={session} />
      </HeroCard>
      <SectionHeader
        variant="titleMedium"
        title={t('session.table')}
        hint={t('counts.samples', { count: tableSamples.length })}
      />
      <SampleList tableSamples={tableSamples} />
    </>
  );
}
