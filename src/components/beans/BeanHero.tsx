import { useTranslation } from 'react-i18next';

import { findLastTotal } from '../../../domain/beanHistory';
import type { Bean } from '../../../domain/documents';
import { useFormatters } from '../../context/LanguageContext';
import type { BeanHistory } from '../../hooks/beans/useBeanHistory';
import { MISSING_VALUE } from '../../i18n/formatters';
import { getProcessLabel, getScaleLabel, joinDetails } from '../../i18n/labels';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { HeroCard } from '../HeroCard';
import { Row } from '../Row';
import { StatTile } from '../StatTile';

interface BeanHeroProps {
  bean: Bean;
  /** Null until the packs are loaded. */
  remainingG: number | null;
  history: BeanHistory;
}

/** A longer name takes the smaller title, so that it leaves room for the packs. */
const MAX_HEADLINE_LENGTH = 32;

export function BeanHero({ bean, remainingG, history }: BeanHeroProps) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber, formatScore, getCountryName } = useFormatters();
  const lastTotal = findLastTotal(history.cuppings);
  const cuppingCount = formatNumber(history.cuppings.length) + (history.hasNextPage ? '+' : '');

  return (
    <HeroCard
      overline={joinDetails(getCountryName(bean.originCountry), bean.region)}
      title={bean.name}
      titleVariant={bean.name.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineMedium'}
      testID="bean-hero"
    >
      {bean.lot ? (
        <AppText color="onPrimaryContainer">{t('beans.detail.lot', { lot: bean.lot })}</AppText>
      ) : null}
      <Row isWrapping>
        <Badge tone="surface" label={getProcessLabel(t, bean.process)} />
        <Badge
          tone="surface"
          label={t('beans.detail.roast', { roast: t(`roasts.${bean.roastProfile}`) })}
        />
        {bean.grindProfile ? (
          <Badge tone="surface" label={t('beans.detail.grind', { grind: bean.grindProfile })} />
        ) : null}
      </Row>
      <Row isWrapping align="stretch">
        <StatTile
          value={formatScore(lastTotal?.total)}
          label={[t('beans.detail.lastScore'), lastTotal && getScaleLabel(t, lastTotal.scale)]
            .filter(Boolean)
            .join('\n')}
        />
        <StatTile
          value={remainingG === null ? MISSING_VALUE : formatGrams(remainingG)}
          label={t('beans.detail.inStock')}
        />
        <StatTile
          value={history.status === 'ready' ? cuppingCount : MISSING_VALUE}
          label={t('beans.detail.cuppingCount', { count: history.cuppings.length })}
        />
      </Row>
    </HeroCard>
  );
}
