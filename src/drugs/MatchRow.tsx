import type { DrugMatch } from '@dilasa/core/drugs';
import { drugName, type Drug } from '@dilasa/core/prescriptions';
import { memo } from 'react';
import { Row } from '@/ui';

interface MatchRowProps extends Drug, Pick<DrugMatch, 'otherNames'> {
  onPick: (drug: Drug) => void;
}

/** The matched name, then the others: Dolo is better known as paracetamol than as acetaminophen. */
function formatOtherNames({ knownAs }: Drug, otherNames: string[]) {
  const unmatchedNames = otherNames.filter((name) => name !== knownAs);
  return (knownAs ? [knownAs, ...unmatchedNames] : unmatchedNames).join(', ');
}

/** Takes the drug's fields as props, so that a match which survives a keystroke is not rendered. */
export const MatchRow = memo(function MatchRow({ otherNames, onPick, ...drug }: MatchRowProps) {
  return (
    <Row
      title={drugName(drug)}
      detail={formatOtherNames(drug, otherNames)}
      // No chevron, since mounting an SVG in each row slows the first keystroke.
      trailing={null}
      onPress={() => onPick(drug)}
    />
  );
});
