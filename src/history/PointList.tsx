import type { Point, VitalHistory } from '@dilasa/core/history';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Row } from '@/ui';
import { PointDetail } from './PointDetail';

const AT_A_TIME = 10;

interface PointListProps {
  history: VitalHistory;
  actionsFor: (point: Point) => ReactNode;
}

/** The chart in words, newest first: the way to every point by screen reader or keyboard. */
export function PointList({ history: { points, target }, actionsFor }: PointListProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const isOpen = shown > 0;

  return (
    <Card flush>
      <Row
        icon={List}
        title={t('history.asList')}
        aria-expanded={isOpen}
        onPress={() => setShown(isOpen ? 0 : AT_A_TIME)}
      />
      {isOpen && (
        <View role="list">
          {points
            .slice(-shown)
            .reverse()
            .map((point) => (
              <View key={point.id} role="listitem" className="border-t border-line">
                <PointDetail point={point} target={target} actions={actionsFor(point)} />
              </View>
            ))}
        </View>
      )}
      {isOpen && shown < points.length && (
        <Button
          size="small"
          variant="outline"
          className="mx-4 mb-4"
          label={t('ui.showMore')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Card>
  );
}
