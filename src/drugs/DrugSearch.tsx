import { drugSchema, type Drug } from '@dilasa/core/prescriptions';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner, LoadingState, Row, RowGroup, Text } from '@/ui';
import { SearchField } from '@/ui/form';
import { MatchRow } from './MatchRow';
import { useDrugReference } from './use-drug-reference';

interface DrugSearchProps {
  onPick: (drug: Drug) => void;
  autoFocus?: boolean;
  /** Stands between the field and the matches, for choices that should come first. */
  children?: (search: { typed: string; matches: Drug[] }) => ReactNode;
}

/** Finds a drug by ingredient or brand, or takes it as typed. Only a press ever picks one. */
export function DrugSearch({ onPick, autoFocus, children }: DrugSearchProps) {
  const { t } = useTranslation();
  const { data: reference, error, isFetching, refetch } = useDrugReference();
  const [text, setText] = useState('');
  // Mounting the list costs more than updating it, so the first letter is painted without it.
  const isListMounted = useDeferredValue(text.trim() !== '');
  const typed = isListMounted ? text.trim() : '';
  const matches = useMemo(() => reference?.searchDrugs(typed) ?? [], [reference, typed]);
  const asTyped = drugSchema.safeParse({ name: typed }).data;

  return (
    <>
      <SearchField
        label={t('drugs.search')}
        value={text}
        onChange={setText}
        autoFocus={autoFocus}
        maxLength={drugSchema.shape.name.maxLength ?? undefined}
      />
      {children?.({ typed, matches: matches.map(({ drug }) => drug) })}
      <ErrorBanner error={error} onRetry={() => void refetch()} />
      {asTyped && isFetching && <LoadingState />}
      {asTyped ? (
        <RowGroup>
          {/* Keyed by index, since updating a row costs less than mounting one. */}
          {matches.map(({ drug, otherNames }, index) => (
            <MatchRow key={index} {...drug} otherNames={otherNames} onPick={onPick} />
          ))}
          <Row
            icon={PenLine}
            tone="muted"
            title={t('drugs.asTyped', { name: asTyped.name })}
            detail={t(reference && matches.length === 0 ? 'drugs.noMatch' : 'drugs.notListed')}
            trailing={null}
            onPress={() => onPick(asTyped)}
          />
        </RowGroup>
      ) : (
        <Text variant="detail">{t('drugs.hint')}</Text>
      )}
      {matches.length > 0 && <Text variant="caption">{t('drugs.credit')}</Text>}
    </>
  );
}
