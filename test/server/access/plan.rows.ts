import { escalationsApi } from '@dilasa/core/escalations';
import { roles, staffRoles } from '@dilasa/core/people';
import { planApi } from '@dilasa/core/plan';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { addHabit, aspirinFor, prescribe, walkFor } from '../../support/plan';
import { ofPatient, type AccessRow } from './row';

const concernAbout = ({ patient }) => ({ patientId: patient.id, reason: 'Needs a new BP cuff' });
const escalate = (team) => team.careManager.call(escalationsApi.open, { body: concernAbout(team) });
const aNote = () => ({ text: 'Called the family' });

const posting = (bodyOf) => (team) => ({ body: bodyOf(team) });
const onNew = (create, bodyOf?) => async (team) => {
  const record = await create(team);
  return { params: { id: record.id }, body: bodyOf?.(team, record) };
};

export const rows: AccessRow[] = [
  { endpoint: prescriptionsApi.list, allowed: roles, request: ofPatient },
  { endpoint: prescriptionsApi.add, allowed: ['cardiologist'], request: posting(aspirinFor) },
  {
    endpoint: prescriptionsApi.change,
    allowed: ['cardiologist'],
    request: onNew(prescribe, aspirinFor),
  },
  { endpoint: prescriptionsApi.stop, allowed: ['cardiologist'], request: onNew(prescribe) },

  { endpoint: planApi.get, allowed: roles, request: ofPatient },
  {
    endpoint: planApi.setGoals,
    allowed: ['cardiologist'],
    request: ({ patient }) => ({ body: { patientId: patient.id, goals: ['No tobacco'] } }),
  },
  { endpoint: planApi.addHabit, allowed: ['coach'], request: posting(walkFor) },
  { endpoint: planApi.changeHabit, allowed: ['coach'], request: onNew(addHabit, walkFor) },
  { endpoint: planApi.stopHabit, allowed: ['coach'], request: onNew(addHabit) },
  {
    endpoint: planApi.tick,
    allowed: ['patient'],
    request: onNew(addHabit, (_team, { startsOn }) => ({ date: startsOn, done: true })),
  },

  { endpoint: escalationsApi.list, allowed: ['caregiver', ...staffRoles], request: ofPatient },
  {
    endpoint: escalationsApi.list,
    allowed: ['caregiver', ...staffRoles],
    unassigned: 'by role',
    request: (team) => escalate(team).then(() => ({})),
  },
  { endpoint: escalationsApi.get, allowed: staffRoles, request: onNew(escalate) },
  { endpoint: escalationsApi.open, allowed: ['care_manager'], request: posting(concernAbout) },
  { endpoint: escalationsApi.addNote, allowed: ['care_manager'], request: onNew(escalate, aNote) },
  { endpoint: escalationsApi.close, allowed: ['care_manager'], request: onNew(escalate, aNote) },
];
