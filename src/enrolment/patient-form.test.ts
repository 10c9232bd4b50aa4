import { randomUUID } from 'node:crypto';
import { check } from '@dilasa/core/api';
import { expect, it } from 'vitest';
import { changeOf, changesAccess, profileForm, typedProfileOf } from './patient-form';

const patient = {
  name: 'Ramesh Sharma',
  phone: '+919811100003',
  dob: '1958-04-12',
  address: '14 Shanti Nagar, Jaipur',
  condition: '',
  allergies: 'Penicillin',
  caregiver: { id: randomUUID(), name: 'Priya Sharma', phone: '+14165550123' },
  cardiologistId: randomUUID(),
  coachId: randomUUID(),
  careManagerId: randomUUID(),
};

const typed = (edits) => ({ ...typedProfileOf(patient), ...edits });
const changeAfter = (edits) => changeOf(patient, profileForm.parse(typed(edits)));

it('finds no change in a number that is only written differently', () => {
  expect(changeAfter({ phone: '098111-00003' })).toEqual({});
});

it('sends only what was edited, an emptied field included', () => {
  const change = changeAfter({ allergies: ' ' });
  expect(change).toEqual({ allergies: '' });
  expect(changesAccess(change)).toBe(false);
});

it('unlinks the caregiver when both their fields are emptied', () => {
  const change = changeAfter({ caregiver: { name: ' ', phone: '' } });
  expect(change).toEqual({ caregiver: null });
  expect(changesAccess(change)).toBe(true);
});

it('refuses a caregiver with a name and no number', () => {
  const checked = check(profileForm, typed({ caregiver: { name: 'Priya', phone: '' } }));
  expect(checked.fields).toEqual({ 'caregiver.phone': 'required' });
});
