import type { Appointment } from '@dilasa/core/appointments';
import { dayOf, type Day } from '@dilasa/core/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { ListPane } from '@/navigation/ListPane';
import { useDetail } from '@/navigation/use-detail';
import { useUser } from '@/session/store';
import { EmptyState, Segmented } from '@/ui';
import { WeekStrip } from '@/ui/form';
import { PagedList } from '@/ui/PagedList';
import { OpenCallBanner } from '../OpenCallBanner';
import { useAppointments, useScheduleCounts } from '../queries';
import { BookButton } from './BookButton';
import { ScheduleCard } from './ScheduleCard';

/** A clinician's own day. A care manager sees all their patients', and what to follow up. */
export function ScheduleScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = useDetail('/schedule');
  const user = useUser();
  const today = useToday();
  const [day = today, setDay] = useState<Day>();
  const [view, setView] = useState<'calendar' | 'toFollowUp'>('calendar');

  const isManager = user.role === 'care_manager';
  const hostId = isManager ? undefined : user.id;
  const isCalendar = view === 'calendar';
  const query = useAppointments(isCalendar ? { day, hostId } : { only: 'to_follow_up' });
  const { data: counts } = useScheduleCounts(day, hostId);

  function showBooked({ startAt }: Appointment) {
    setView('calendar');
    setDay(dayOf(startAt));
  }

  const views = (
    <Segmented
      label={t('appointments.schedule.title')}
      options={[
        { value: 'calendar', label: t('appointments.schedule.calendar') },
        {
          value: 'toFollowUp',
          label: t('appointments.schedule.toFollowUp'),
          badge: counts?.toFollowUp,
        },
      ]}
      value={view}
      onChange={setView}
    />
  );
  const calendar = (
    <>
      {!isManager && <OpenCallBanner />}
      <WeekStrip
        value={day}
        onChange={setDay}
        countOn={(date) => counts?.byDay[date]}
        describeCount={(count) => t('appointments.schedule.count', { count })}
      />
    </>
  );

  return (
    <ListPane
      eyebrow={isCalendar ? format.weekdayDate(day) : t('appointments.schedule.toFollowUp')}
      title={t('appointments.schedule.title')}
      action={isManager && <BookButton onBooked={showBooked} />}
      controls={isManager && views}
    >
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={isCalendar && calendar}
        renderItem={(appointment) => (
          <ScheduleCard
            appointment={appointment}
            when={
              isCalendar
                ? format.time(appointment.startAt)
                : format.dayTime(appointment.startAt, today)
            }
            selected={detail.isOpen(appointment.id)}
            onPress={() => detail.open(appointment.id)}
          />
        )}
        empty={
          <EmptyState
            icon={CalendarCheck}
            title={t(`appointments.schedule.none.${view}.title`)}
            message={t(`appointments.schedule.none.${view}.detail`)}
          />
        }
      />
    </ListPane>
  );
}
