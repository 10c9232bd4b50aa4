import type { Language } from '@dilasa/core/people';
import {
  AMBULANCE_PLACEHOLDER,
  lessonSchema,
  moduleFactsSchema,
  moduleTextSchema,
  type Lesson,
  type ModuleFacts,
} from '@dilasa/core/training';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import type { Settings } from '../settings';
import { mediaUrl } from './media';

/** The course in each language, in order. */
export type Catalogue = Record<Language, Lesson[]>;

/** Throws, naming the file, if any text or media is missing or wrong. */
export function readCatalogue({
  contentRoot,
  ambulanceNumber,
}: Pick<Settings, 'contentRoot' | 'ambulanceNumber'>): Catalogue {
  function readYaml<Schema extends z.ZodType>(slug: string, name: string, schema: Schema) {
    const path = join(contentRoot, 'modules', slug, `${name}.yaml`);
    const text = readFileSync(path, 'utf8').replaceAll(AMBULANCE_PLACEHOLDER, ambulanceNumber);
    try {
      return schema.parse(parse(text));
    } catch (cause) {
      const fault = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
      throw new Error(`${path} is not valid:\n${fault}`);
    }
  }

  function readLesson(slug: string, facts: ModuleFacts, language: Language): Lesson {
    const text = readYaml(slug, language, moduleTextSchema(facts));
    return lessonSchema.parse({
      ...facts,
      ...text,
      videoUrl: mediaUrl(contentRoot, `${slug}/video.${language}.mp4`),
      posterUrl: mediaUrl(contentRoot, `${slug}/poster.${language}.webp`),
      steps: facts.steps.map((id) => ({
        id,
        ...text.steps[id],
        pictureUrl: mediaUrl(contentRoot, `${slug}/${id}.webp`),
      })),
      questions: facts.questions.map(({ id, options, right }) => ({
        id,
        right,
        situation: text.questions[id]?.situation,
        options: options.map((option) => ({ id: option, ...text.questions[id]?.options[option] })),
      })),
    });
  }

  const modules = readdirSync(join(contentRoot, 'modules'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name: slug }) => ({ slug, facts: readYaml(slug, 'module', moduleFactsSchema) }))
    .sort((a, b) => a.facts.order - b.facts.order);

  for (const { slug, facts } of modules) {
    const twin = modules.find((other) => other.facts.id === facts.id && other.slug !== slug);
    if (twin) throw new Error(`The modules ${slug} and ${twin.slug} have the same id`);
  }

  const courseIn = (language: Language) =>
    modules.map(({ slug, facts }) => readLesson(slug, facts, language));
  return { en: courseIn('en'), hi: courseIn('hi') };
}
