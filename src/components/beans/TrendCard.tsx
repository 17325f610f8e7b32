import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeanTrend, BestAge, TrendPoint } from '../../../domain/beanTrend';
import { useFormatters } from '../../context/LanguageContext';
import { getFormAndScaleLabel, joinDetails } from '../../i18n/labels';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { StatTile } from '../StatTile';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';
import { TrendPointList } from './TrendPointList';

export function TrendCard({ trend, bestAge }: { trend: BeanTrend; bestAge: BestAge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatScore } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = joinDetails(t('beans.trend.myTotals'), getFormAndScaleLabel(t, trend.scale));

  function openCupping({ sessionId, sampleId }: TrendPoint): void {
    setIsListOpen(false);
    navigation.navigate('Session', { sessionId, sampleId });
  }

  return (
    <Card variant="large" testID="bean-trend">
      <Row isWrapping align="stretch">
        <StatTile
          value={t('counts.days', { count: bestAge.ageDays })}
          label={t('beans.trend.bestAge')}
        />
        <StatTile value={formatScore(bestAge.meanTotal)} label={t('beans.trend.bestMean')} />
      </Row>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {title}
      </AppText>
      <TrendChart trend={trend} bestAgeDays={bestAge.ageDays} onPointPress={openCupping} />
      <TrendLegend series={trend.series} />
      <Button
        variant="text"
        icon={List}
        label={t('beans.trend.showList')}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isListOpen}
        title={title}
        onDismiss={() => setIsListOpen(false)}
      >
        <TrendPointList points={trend.points} onPointPress={openCupping} />
      </Sheet>
    </Card>
  );
}
