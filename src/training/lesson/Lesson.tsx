import {
  closingSections,
  placeToResume,
  sectionsOf,
  shareReadAt,
  type TrainingModule,
} from '@dilasa/core/training';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ProgressBar, Screen, ScreenHeader } from '@/ui';
import { Advice } from './Advice';
import { Check } from './Check';
import { LessonFooter } from './LessonFooter';
import { LessonStep } from './LessonStep';
import { LessonVideo } from './LessonVideo';
import { ListenButton } from './ListenButton';
import { Opening } from './Opening';
import { Recap } from './Recap';
import { Sources } from './Sources';
import { useReadingPlace } from './use-reading-place';
import { useRecordActivity } from './use-record-activity';
import { WhenToCall } from './WhenToCall';

interface LessonProps {
  module: TrainingModule;
  course: TrainingModule[];
  /** Opens here, instead of where the lesson was left. */
  step?: string;
}

export function Lesson({ module, course, step }: LessonProps) {
  const { t } = useTranslation();
  const record = useRecordActivity(module.id);
  const { section, scrollRef, onScroll, measure, scrollTo } = useReadingPlace({
    sections: sectionsOf(module),
    openAt: step ?? placeToResume(module),
    onReach: (place) => record({ place }),
  });

  const leftAt = module.completedAt ? undefined : module.progress.place?.value;

  const header = (
    <>
      <ScreenHeader
        back
        eyebrow={t('training.lesson.eyebrow', {
          number: course.indexOf(module) + 1,
          minutes: module.minutes,
        })}
        title={module.title}
        action={<ListenButton lesson={module} from={section} onReach={scrollTo} />}
      />
      <ProgressBar
        value={shareReadAt(module, section ?? leftAt)}
        label={t('training.lesson.read')}
      />
    </>
  );

  const closing = {
    advice: <Advice lesson={module} />,
    'call-now': <WhenToCall lesson={module} />,
    recap: <Recap lesson={module} />,
    questions: <Check module={module} onAnswer={(answer) => record({ answer })} />,
  };

  return (
    <Screen
      header={header}
      footer={<LessonFooter module={module} course={course} />}
      scrollRef={scrollRef}
      onScroll={onScroll}
    >
      <View>
        <View className="gap-4 pb-6" onLayout={measure(undefined)}>
          <LessonVideo module={module} onWatch={(videoSeconds) => record({ videoSeconds })} />
          {leftAt && (
            <Button
              variant="outline"
              icon={ArrowDown}
              label={t('training.lesson.continueReading')}
              onPress={() => scrollTo(leftAt)}
            />
          )}
          <Opening lesson={module} />
        </View>
        {module.steps.map((each, index) => (
          <View key={each.id} className="pb-6" onLayout={measure(each.id)}>
            <LessonStep step={each} number={index + 1} total={module.steps.length} />
          </View>
        ))}
        {closingSections.map((id) => (
          <View key={id} className="pb-6" onLayout={measure(id)}>
            {closing[id]}
          </View>
        ))}
        <Sources lesson={module} />
      </View>
    </Screen>
  );
}
