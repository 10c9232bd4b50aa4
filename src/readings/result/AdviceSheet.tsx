import type { Finding, Vital } from '@dilasa/core/readings';
import Phone from 'lucide-react-native/icons/phone';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { dial } from '@/platform/dialler';
import { GetHelpButton } from '@/sos/GetHelpButton';
import { Button, CallAmbulanceButton, Card, NumberedSteps, Sheet, Text } from '@/ui';
import { useOwnRecord } from '../own-record';
import { Delivery } from './Delivery';
import { useAdvice } from './use-advice';

interface AdviceSheetProps extends PropsWithChildren {
  itemId: string;
  title: string;
  pill: ReactNode;
  vital: Vital;
  finding: Finding | null;
  /** A sentence that opens the advice. */
  lead?: string;
  onDone: () => void;
}

/** What to do now, and who has been told. The advice needs no network. */
export function AdviceSheet(props: AdviceSheetProps) {
  const { itemId, title, pill, vital, finding, lead, onDone, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const advice = useAdvice(vital, finding);
  const careManager = useOwnRecord().data?.careManager;
  const isCritical = finding?.severity === 'critical';
  const paragraph = isCritical ? lead : [lead, ...advice].join(' ').trim();

  const done = (
    <Button variant={isCritical ? 'outline' : 'ink'} label={t('common.done')} onPress={onDone} />
  );
  const getHelp = (
    <GetHelpButton variant={isCritical ? 'danger' : 'dangerOutline'} onPress={onDone} />
  );

  return (
    <Sheet
      title={title}
      above={pill}
      holdOpen={isCritical}
      onClose={onDone}
      footer={
        <>
          {isCritical ? getHelp : done}
          {isCritical ? done : getHelp}
        </>
      }
    >
      {paragraph ? <Text>{paragraph}</Text> : null}
      {isCritical && <NumberedSteps steps={advice} />}
      <View aria-live="polite">
        <Card flush>
          <Delivery itemId={itemId} />
        </Card>
      </View>
      {isCritical && careManager && (
        <Button
          variant="outline"
          icon={Phone}
          label={t('common.callPerson', { name: format.shortName(careManager.name) })}
          onPress={() => void dial(careManager.phone)}
        />
      )}
      {isCritical && <CallAmbulanceButton variant="dangerOutline" />}
      {children}
    </Sheet>
  );
}
