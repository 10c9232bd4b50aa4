import type { Strip } from '@dilasa/core/ecg';
import Activity from 'lucide-react-native/icons/activity';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import { QueryView, Row, RowGroup, Section, ShowMore } from '@/ui';
import { OpenStrip } from './OpenStrip';
import { useStrips } from './queries';

export function EcgStrips({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useStrips(patientId);
  const strips = itemsOf(query.data);
  const [openId, setOpenId] = useState<string>();

  const rowOf = ({ id, takenAt, heartRate, seconds }: Strip) => (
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
      <QueryView query={query}>
        {() => (
          <>
            <RowGroup>
              {strips.map(rowOf)}
              {strips.length === 0 && (
                <Row
                  icon={Activity}
                  tone="muted"
                  title={t('ecg.none')}
                  detail={t('ecg.noneDetail')}
                />
              )}
            </RowGroup>
            <ShowMore query={query} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
