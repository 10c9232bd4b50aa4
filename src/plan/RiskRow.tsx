import type { RiskLevel } from '@dilasa/core/patients';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, type Tone } from '@/ui';
import { riskDetail } from './wording';

const TONES: Record<RiskLevel, Tone> = { low: 'good', moderate: 'accent', high: 'warning' };

export function RiskRow({ level, onPress }: { level: RiskLevel; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={Gauge}
        tone={TONES[level]}
        title={t(`patients.risk.${level}`)}
        detail={riskDetail(t, level)}
        onPress={onPress}
      />
    </RowGroup>
  );
}
