import { knownSymptoms, type KnownSymptom } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import Activity from 'lucide-react-native/icons/activity';
import Droplets from 'lucide-react-native/icons/droplets';
import Hand from 'lucide-react-native/icons/hand';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  Button,
  CallAmbulanceButton,
  ChoiceCard,
  Grid,
  Screen,
  ScreenHeader,
  Text,
  type Glyph,
} from '@/ui';
import { cancelSos, sendSos, toggleSymptom } from './actions';
import type { SosRequest } from './store';
import { useTimeLeft } from './use-time-left';

const ICONS: Record<KnownSymptom, Glyph> = {
  chest_pain: HeartCrack,
  breathless: Wind,
  cold_sweat: Droplets,
  racing_heart: Activity,
  dizzy: RotateCcw,
  one_sided_weakness: Hand,
};

/** Under this window height, full-size cards would push the last two labels below the fold. */
const COMPACT_BELOW_HEIGHT = 720;

export function SymptomScreen({ request }: { request: SosRequest }) {
  const { t } = useTranslation();
  const { symptoms, deadline, phase } = request;
  const count = Math.ceil(useTimeLeft(deadline, SECOND / 2) / SECOND);
  const isCompact = useWindowDimensions().height < COMPACT_BELOW_HEIGHT;
  const isUnderWay = phase === 'sending' || phase === 'cancelling';

  return (
    <Screen
      footer={
        <>
          <Text role="timer" maxFontSizeMultiplier={1.3} className="text-center">
            {isUnderWay ? t(`sos.${phase}`) : t('sos.picker.sendsIn', { count })}
          </Text>
          <Button
            variant="danger"
            size="large"
            label={t('sos.picker.send')}
            busy={phase === 'sending'}
            onPress={sendSos}
          />
          <CallAmbulanceButton variant="outline" />
        </>
      }
    >
      <ScreenHeader
        eyebrow={t('sos.name')}
        title={t('sos.picker.title')}
        action={
          <Button
            variant="outline"
            size="small"
            label={t('common.cancel')}
            accessibilityLabel={t('sos.picker.cancel')}
            busy={phase === 'cancelling'}
            disabled={phase === 'sending'}
            onPress={cancelSos}
          />
        }
      />
      <Text tone="muted" maxFontSizeMultiplier={1.3}>
        {t('sos.picker.hint')}
      </Text>
      <Grid>
        {knownSymptoms.map((symptom) => (
          <ChoiceCard
            key={symptom}
            role="checkbox"
            tone="critical"
            compact={isCompact}
            icon={ICONS[symptom]}
            label={t(`incidents.symptoms.${symptom}`)}
            selected={symptoms.includes(symptom)}
            disabled={isUnderWay}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
      </Grid>
    </Screen>
  );
}
