import type { Plan } from '@dilasa/core/plan';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';
import { Section } from '@/ui';
import { Goals } from '../Goals';
import { RiskRow } from '../RiskRow';
import { GoalsSheet } from './GoalsSheet';
import { RiskSheet } from './RiskSheet';

/** The goals and the risk level, which the cardiologist alone can change. */
export function GoalsSection({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const canEdit = useUser().role === 'cardiologist';
  const [editing, setEditing] = useState<'goals' | 'risk'>();
  const close = () => setEditing(undefined);
  const link = { icon: Pencil, label: t('plan.goals.edit'), onPress: () => setEditing('goals') };

  return (
    <Section title={t('plan.goals.title')} link={canEdit ? link : undefined}>
      <Goals goals={plan.goals} />
      <RiskRow level={plan.riskLevel} onPress={canEdit ? () => setEditing('risk') : undefined} />
      {editing === 'goals' && <GoalsSheet plan={plan} onClose={close} />}
      {editing === 'risk' && <RiskSheet plan={plan} onClose={close} />}
    </Section>
  );
}
