import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildBeanTrends } from '../../../domain/beanTrend';
import type { BeanHistory } from '../../hooks/beans/useBeanHistory';
import { getFormAndScaleLabel } from '../../i18n/labels';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SectionHeader } from '../SectionHeader';
import { FrequentDescriptors } from './FrequentDescriptors';
import { SectionFallback } from './SectionFallback';
import { TrendCard } from './TrendCard';

export function BeanTrendSection({ history }: { history: BeanHistory }) {
  const { t } = useTranslation();
  const { cuppings } = history;
  const trends = useMemo(() => buildBeanTrends(cuppings), [cuppings]);
  const [selectedKey, setSelectedKey] = useState<string>();
  const firstChartedTrend = trends.find(({ bestAge }) => bestAge);
  const trend = trends.find(({ key }) => key === selectedKey) ?? firstChartedTrend ?? trends[0];

  return (
    <>
      <SectionHeader title={t('beans.trend.title')} />
      {firstChartedTrend && trends.length > 1 && (
        <ChipRow isScrollable>
          {trends.map(({ key, scale }) => (
            <Chip
              key={key}
              role="radio"
              label={getFormAndScaleLabel(t, scale)}
              isSelected={key === trend?.key}
              onPress={() => setSelectedKey(key)}
            />
          ))}
        </ChipRow>
      )}
      {trend?.bestAge ? (
        <TrendCard trend={trend} bestAge={trend.bestAge} />
      ) : (
        <SectionFallback
          status={trend ? 'ready' : history.scoreStatus}
          emptyTitle={t('beans.trend.tooFewTitle')}
          emptyMessage={t('beans.trend.tooFewMessage')}
        />
      )}
      <FrequentDescriptors scores={cuppings.flatMap(cupping => cupping.scores)} />
      {history.hasNextPage && (
        <Banner
          tone="neutral"
          title={t('beans.trend.partial', { cuppingCount: cuppings.length })}
          action={{ label: t('beans.trend.includeEarlier'), onPress: history.loadNextPage }}
        />
      )}
    </>
  );
}
