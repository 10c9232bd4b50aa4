import { planApi, type Habit, type NewHabit } from '@dilasa/core/plan';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { recordKey } from '@/api/record';
import { useRecordWrite } from '@/api/record-write';

export const planOptions = (patientId: string) =>
  queryOptions({
    queryKey: recordKey('plan', ['plan', 'patient'], patientId),
    queryFn: () => call(planApi.get, { query: { patientId } }),
  });

export const usePlan = (patientId: string) => useQuery(planOptions(patientId));

export const useSetGoals = (patientId: string) =>
  useRecordWrite(patientId, ['plan'], (goals: string[]) =>
    call(planApi.setGoals, { body: { patientId, goals } }),
  );

export const useAddHabit = (patientId: string) =>
  useRecordWrite(patientId, ['plan'], (habit: Omit<NewHabit, 'patientId'>) =>
    call(planApi.addHabit, { body: { ...habit, patientId } }),
  );

export const useChangeHabit = (patientId: string, id: string) =>
  useRecordWrite(patientId, ['plan'], (body: Habit) =>
    call(planApi.changeHabit, { params: { id }, body }),
  );

export const useStopHabit = (patientId: string) =>
  useRecordWrite(patientId, ['plan'], (id: string) => call(planApi.stopHabit, { params: { id } }));
