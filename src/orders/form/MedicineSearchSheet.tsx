import { isSameDrug } from '@dilasa/core/orders';
import { medicineName, type Drug, type Prescription } from '@dilasa/core/prescriptions';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { DrugSearch } from '@/drugs/DrugSearch';
import { directionsOf } from '@/prescriptions/wording';
import { Row, RowGroup, Section, Sheet } from '@/ui';

interface MedicineSearchSheetProps {
  prescriptions: Prescription[];
  onPickPrescribed: (prescription: Prescription) => void;
  onPickOther: (drug: Drug) => void;
  onClose: () => void;
}

function matchesSearch(drug: Drug, searchText: string, searchResults: Drug[]) {
  const prefix = searchText.toLowerCase();
  const hasPrefix = [drug.name, drug.knownAs].some((name) =>
    name?.toLowerCase().startsWith(prefix),
  );
  return hasPrefix || searchResults.some((result) => isSameDrug(result, drug));
}

/** The drug search, with the patient's own prescriptions above its matches. */
export function MedicineSearchSheet(props: MedicineSearchSheetProps) {
  const { prescriptions, onPickPrescribed, onPickOther, onClose } = props;
  const { t } = useTranslation();

  return (
    <Sheet tall title={t('orders.form.search')} onClose={onClose}>
      <DrugSearch
        autoFocus
        onPick={(drug) => {
          onPickOther(drug);
          onClose();
        }}
      >
        {({ typed, matches }) => {
          if (typed === '') return null;
          const matchingPrescriptions = prescriptions.filter(({ drug }) =>
            matchesSearch(drug, typed, matches),
          );
          if (matchingPrescriptions.length === 0) return null;
          return (
            <Section title={t('orders.form.prescribed')}>
              <RowGroup>
                {matchingPrescriptions.map((prescription) => (
                  <Row
                    key={prescription.id}
                    icon={ClipboardCheck}
                    tone="good"
                    title={medicineName(prescription)}
                    detail={directionsOf(t, prescription)}
                    onPress={() => {
                      onPickPrescribed(prescription);
                      onClose();
                    }}
                  />
                ))}
              </RowGroup>
            </Section>
          );
        }}
      </DrugSearch>
    </Sheet>
  );
}
