import { useTranslation } from 'react-i18next';
import { Section } from '@/ui';
import { FirstAidList } from './FirstAidList';

/** The first-aid section of the caregiver's emergency screen. */
export function WhatToDoNow() {
  const { t } = useTranslation();
  return (
    <Section title={t('firstAid.title')}>
      <FirstAidList />
    </Section>
  );
}
