import { chosenOptions, type TrainingModule } from '@dilasa/core/training';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Section, Text } from '@/ui';
import { CheckOption } from './CheckOption';

interface CheckProps {
  module: TrainingModule;
  onAnswer: (answer: { question: string; option: string }) => void;
}

export function Check({ module, onAnswer }: CheckProps) {
  const { t } = useTranslation();
  const chosen = chosenOptions(module);
  const total = module.questions.length;
  const right = chosen.filter(({ isRight }) => isRight).length;

  return (
    <Section title={t('training.check.title')}>
      {module.questions.map((question, index) => (
        <View key={question.id} className="gap-2.5 pb-4">
          <Text variant="label" tone="accent">
            {t('training.check.question', { number: index + 1, total })}
          </Text>
          <Text variant="strong">{question.situation}</Text>
          <View role="radiogroup" aria-label={question.situation} className="gap-2">
            {question.options.map((option) => (
              <CheckOption
                key={option.id}
                option={option}
                isRight={option.id === question.right}
                isChosen={chosen.some((answer) => answer.option === option)}
                onChoose={() => onAnswer({ question: question.id, option: option.id })}
              />
            ))}
          </View>
        </View>
      ))}
      {chosen.length === total && (
        <Banner
          tone={right === total ? 'good' : 'accent'}
          icon={right === total ? CircleCheck : BookOpen}
          title={t('training.check.score', { right, total })}
          message={t(right === total ? 'training.check.allRight' : 'training.check.someWrong')}
        />
      )}
    </Section>
  );
}
