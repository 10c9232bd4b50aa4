import {
  incidentsApi,
  isLive,
  SOS_TIMING,
  type Incident,
  type IncidentChange,
  type IncidentTrigger,
} from '@dilasa/core/incidents';
import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { call } from '@/api/call';
import { i18n } from '@/i18n/i18n';
import { isRaised } from '@/incidents/facts';
import { showToast } from '@/ui/toast';
import { exchange, exchangeOrDial, fallBackToDialler, stopExchange } from './exchange';
import {
  changeRequest,
  dropRequest,
  isHeldByServer,
  NO_SOS,
  receiveIncident,
  useSos,
  type SosRequest,
} from './store';
import { shareWhereabouts, whereabouts } from './whereabouts';

const open = ({ id, trigger, symptoms }: SosRequest, status: 'countdown' | 'raised') =>
  call(incidentsApi.open, { body: { id, trigger, status, symptoms, ...whereabouts() } });

const change = (id: string, body: IncidentChange) =>
  call(incidentsApi.change, { params: { id }, body });

function settle(incident: Incident) {
  receiveIncident(incident);
  if (incident.status === 'countdown') shareSymptoms();
  else dropRequest();
  shareWhereabouts();
}

/** Gives the countdown to the server. Failing that, the phone goes on counting a device's alone. */
export function handOverCountdown() {
  const state = useSos.getState();
  const { request } = state;
  if (request?.phase !== 'counting' || isHeldByServer(state)) return;
  const ask = () => open(request, 'countdown');
  if (request.trigger === 'manual') exchangeOrDial(ask, settle);
  else exchange(ask, settle, noop);
}

function raise(onAnswer: (incident: Incident) => void) {
  const { request } = useSos.getState();
  if (!request) return;
  changeRequest({ phase: 'sending' });
  exchangeOrDial(() => open(request, 'raised'), onAnswer);
}

/** Nobody answered the countdown. */
export const raiseUnanswered = () => raise(settle);

/** The patient asks for help now. */
export function sendSos() {
  raise((incident) => {
    if (isLive(incident)) return settle(incident);
    // That id belongs to an incident that has ended, so it called nobody.
    changeRequest({ id: randomUUID() });
    if (useSos.getState().request?.phase === 'sending') sendSos();
  });
}

/** Joins a fall to the SOS that is being sent. One attempt is enough, as that SOS is retried. */
function reportFall() {
  const body = { id: randomUUID(), trigger: 'fall', status: 'raised' } as const;
  call(incidentsApi.open, { body }).then(receiveIncident, noop);
}

/** Opens a countdown. On top of another countdown or a raised incident, it calls for help at once. */
export function beginSos(trigger: IncidentTrigger) {
  const { request, incident } = useSos.getState();
  if (request?.phase === 'counting' || request?.phase === 'sending') {
    // A second `manual` can only be a double tap, since the countdown covers every button.
    if (request.phase === 'counting' && trigger !== 'manual') sendSos();
    if (trigger === 'fall' && request.trigger !== 'fall') reportFall();
    return;
  }

  const isRepeat = incident !== null && isRaised(incident);
  useSos.setState({
    lowered: !isRepeat,
    request: {
      id: randomUUID(),
      trigger,
      symptoms: isRepeat ? incident.symptoms : [],
      deadline: Date.now() + SOS_TIMING.countdown,
      phase: 'counting',
    },
  });
  if (isRepeat) sendSos();
  else handOverCountdown();
}

/** Only the server's answer cancels. Without one, the phone sends nothing more and says so. */
export function cancelSos() {
  const state = useSos.getState();
  const { request } = state;
  if (!request) return;
  changeRequest({ phase: 'cancelling' });

  const cancel = async (isStopped: () => boolean) => {
    if (isHeldByServer(state)) return change(request.id, { status: 'cancelled' });
    // A try that is still on its way would otherwise open the countdown after its cancellation.
    const incident = await open(request, 'countdown');
    // The patient may have pressed Send in the meantime.
    return isStopped() ? incident : change(incident.id, { status: 'cancelled' });
  };
  const confirm = (incident: Incident) => {
    settle(incident);
    if (incident.status === 'cancelled') showToast(i18n.t('sos.cancelled'));
  };
  exchange(cancel, confirm, () => changeRequest({ phase: 'uncancelled' }));
}

/** The server keeps the choices so far, in case the patient passes out before pressing Send. */
function shareSymptoms() {
  const state = useSos.getState();
  if (!state.request || !isHeldByServer(state)) return;
  const { id, symptoms } = state.request;
  if (symptoms.join() === state.incident?.symptoms.join()) return;
  change(id, { symptoms }).then(receiveIncident, noop);
}

export function toggleSymptom(symptom: string) {
  const chosen = useSos.getState().request?.symptoms ?? [];
  const others = chosen.filter((other) => other !== symptom);
  changeRequest({ symptoms: chosen.includes(symptom) ? others : [...chosen, symptom] });
  shareSymptoms();
}

/** After an SOS was raised, this only tells the care team. */
export const sayFeelingFine = (id: string) =>
  change(id, { status: 'cancelled' }).then(receiveIncident);

/** For the end of a session, which must not take an unsent call for help with it. */
export function abandonSos() {
  stopExchange();
  fallBackToDialler();
  useSos.setState(NO_SOS);
}
