import { moduleGroups, moduleToContinue, type TrainingModule } from '@dilasa/core/training';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@/ui';
import { ContinueCard } from './ContinueCard';
import { CourseCard } from './CourseCard';
import { ModuleRow } from './ModuleRow';

export function Course({ modules }: { modules: TrainingModule[] }) {
  const { t } = useTranslation();
  const next = moduleToContinue(modules);
  const groups = moduleGroups
    .map((name) => ({ name, members: modules.filter(({ group }) => group === name) }))
    .filter(({ members }) => members.length > 0);

  return (
    <>
      {next ? <ContinueCard key={next.id} module={next} /> : <CourseCard modules={modules} />}
      {groups.map(({ name, members }) => (
        <Section key={name} title={t(`training.groups.${name}`)}>
          <RowGroup>
            {members.map((module) => (
              <ModuleRow key={module.id} module={module} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
