import type { Strip } from '@dilasa/core/ecg';
import Activity from 'lucide-react-native/icons/activity';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { PagedRows, Row, Section } from '@/ui';
import { OpenStrip } from './OpenStrip';
import { useStrips } from './queries';

export function EcgStrips({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useStrips(patientId);
  const [openId, setOpenId] = useState<string>();

  const renderRow = ({ id, takenAt, heartRate, seconds }: Strip) => (
    <Fragment key={id}>
      <Row
        icon={Activity}
        title={format.dayTime(takenAt, now)}
        detail={t('ecg.facts', { seconds: Math.round(seconds), heartRate })}
        aria-expanded={id === openId}
        onPress={() => setOpenId(id === openId ? undefined : id)}
      />
      {id === openId && <OpenStrip id={id} />}
    </Fragment>
  );

  return (
    <Section title={t('ecg.title')}>
      <PagedRows
        query={query}
        renderRow={renderRow}
        emptyRow={
          <Row icon={Activity} tone="muted" title={t('ecg.none')} detail={t('ecg.noneDetail')} />
        }
      />
    </Section>
  );
}
