import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { MIN_RELIABLE_SAMPLE_COUNT } from '../../../domain/calibration';
import { Banner } from '../Banner';

/** Renders nothing when `sampleCount` is enough to show a pattern. */
export function SampleCountNotice({ sampleCount }: { sampleCount: number }) {
  const { t } = useTranslation();
  return (
    sampleCount < MIN_RELIABLE_SAMPLE_COUNT && (
      <Banner
        tone="neutral"
        icon={Info}
        title={t('insights.fewSamples.title')}
        message={t('insights.fewSamples.message', { minimum: MIN_RELIABLE_SAMPLE_COUNT })}
      />
    )
  );
}
