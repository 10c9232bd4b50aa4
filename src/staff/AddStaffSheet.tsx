import { newStaffSchema, staffRoles, type StaffRole, type User } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, Sheet, showToast } from '@/ui';
import {
  ChipField,
  Field,
  PhoneField,
  showFieldRefusals,
  TextField,
  useSchemaForm,
} from '@/ui/form';
import { useAddStaff } from './queries';

interface AddStaffSheetProps {
  /** Left out, the form asks for it. */
  role?: StaffRole;
  onAdded?: (member: User) => void;
  onClose: () => void;
}

export function AddStaffSheet({ role, onAdded, onClose }: AddStaffSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(newStaffSchema, { name: '', phone: '', role });
  const add = useAddStaff();
  const roles = staffRoles.map((value) => ({ value, label: t(`common.roles.${value}`) }));

  const save = form.handleSubmit((member) =>
    add.mutate(member, {
      onSuccess(added) {
        showToast(t('staff.added', { name: added.name }));
        onAdded?.(added);
        onClose();
      },
      onError(error) {
        if (showFieldRefusals(form, error)) add.reset();
      },
    }),
  );

  return (
    <Sheet
      title={role ? t(`staff.addOne.${role}`) : t('staff.addTitle')}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('staff.addConfirm')} busy={add.isPending} onPress={save} />}
    >
      {!role && (
        <Field form={form} name="role">
          {(field) => <ChipField {...field} label={t('staff.role')} options={roles} />}
        </Field>
      )}
      <Field form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('staff.name')}
            hint={t('staff.nameHint')}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </Field>
      <Field form={form} name="phone">
        {(field) => <PhoneField {...field} label={t('staff.phone')} hint={t('staff.phoneHint')} />}
      </Field>
      <ErrorBanner error={add.error} />
    </Sheet>
  );
}
