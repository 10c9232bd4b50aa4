import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Row } from '@/ui';
import { Field, TextField } from '@/ui/form';
import { QuantityField, type QuantityFieldProps } from './QuantityField';

interface OtherMedicineProps extends QuantityFieldProps {
  onRemove: () => void;
}

/** The fields of an item that was added by drug search or as free text. */
export function OtherMedicine({ form, index, name, onRemove }: OtherMedicineProps) {
  const { t } = useTranslation();
  return (
    <Card flush accessibilityLabel={name}>
      <Row
        title={name}
        detail={t('orders.form.willBeChecked')}
        trailing={
          <IconButton icon={X} label={t('orders.form.remove', { name })} onPress={onRemove} />
        }
      />
      <View className="px-4 pb-3">
        <Field form={form} name={`items.${index}.strength`}>
          {(field) => <TextField {...field} label={t('orders.form.strength')} />}
        </Field>
      </View>
      <QuantityField form={form} index={index} name={name} />
    </Card>
  );
}
