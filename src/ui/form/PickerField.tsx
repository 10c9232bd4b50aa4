import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Option, OptionValue } from '../option';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Tick } from '../Tick';
import type { FieldProps } from './field-props';
import { SheetField } from './SheetField';

interface PickerFieldProps<Value extends OptionValue> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

export function PickerField<Value extends OptionValue>(props: PickerFieldProps<Value>) {
  const { options, ...field } = props;
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === field.value);

  return (
    <SheetField {...field} icon={ChevronDown} describe={() => chosen?.label}>
      {(pick) =>
        options.length === 0 ? (
          <Text tone="muted">{t('ui.noOptions')}</Text>
        ) : (
          <View role="radiogroup" aria-label={field.label}>
            <RowGroup>
              {options.map((option) => (
                <Row
                  key={option.value}
                  role="radio"
                  aria-checked={option === chosen}
                  title={option.label}
                  detail={option.detail}
                  icon={option.icon}
                  trailing={<Tick done={option === chosen} />}
                  onPress={() => pick(option.value)}
                />
              ))}
            </RowGroup>
          </View>
        )
      }
    </SheetField>
  );
}
