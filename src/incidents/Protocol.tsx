import { protocolSteps, type Incident } from '@dilasa/core/incidents';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/ui';
import { lastEntry } from './facts';
import { ProtocolRow } from './ProtocolRow';

export function Protocol({ incident, canAct }: { incident: Incident; canAct: boolean }) {
  const { t } = useTranslation();
  const done = protocolSteps.filter((step) => lastEntry(incident, step)).length;
  return (
    <Section title={t('incidents.protocol.title', { done, total: protocolSteps.length })}>
      <RowGroup>
        {protocolSteps.map((step) => (
          <ProtocolRow key={step} incident={incident} step={step} canAct={canAct} />
        ))}
      </RowGroup>
    </Section>
  );
}
