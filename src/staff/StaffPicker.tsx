import type { StaffRole } from '@dilasa/core/people';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, QueryView, TextLink } from '@/ui';
import { FieldFrame, PickerField } from '@/ui/form';
import type { FieldProps } from '@/ui/form/field-props';
import { AddStaffSheet } from './AddStaffSheet';
import { useStaff } from './queries';
import { staffOption } from './staff-option';

interface StaffPickerProps extends FieldProps<string> {
  role: StaffRole;
  exceptId?: string;
}

/** Picks someone of one role. Whoever is missing is added on the spot, over the open form. */
export function StaffPicker({ role, exceptId, ...field }: StaffPickerProps) {
  const { t } = useTranslation();
  const staff = useStaff();
  const [adding, setAdding] = useState(false);
  const add = { label: t(`staff.addOne.${role}`), icon: Plus, onPress: () => setAdding(true) };

  return (
    <View>
      <QueryView query={staff}>
        {(members) => {
          const options = members
            .filter((member) => member.role === role && member.id !== exceptId)
            .map((member) => staffOption(t, member));
          return options.length > 0 ? (
            <>
              <PickerField {...field} options={options} />
              <TextLink {...add} className="-mb-2 self-start" />
            </>
          ) : (
            <FieldFrame label={field.label} error={field.error} hint={t('staff.nobodyToPick')}>
              <Button {...add} variant="outline" />
            </FieldFrame>
          );
        }}
      </QueryView>
      {adding && (
        <AddStaffSheet
          role={role}
          onAdded={({ id }) => field.onChange(id)}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}
