import { isLive, SOS_TIMING, type Incident, type IncidentTrigger } from '@dilasa/core/incidents';
import { elapsed } from '@dilasa/core/time';
import { create } from 'zustand';
import { serverNow } from '@/api/clock';
import { isRaised } from '@/incidents/facts';

/** A call for help that is still in this phone's hands: the server has not raised or ended it. */
export interface SosRequest {
  id: string;
  trigger: IncidentTrigger;
  symptoms: string[];
  /** When the countdown ends, by the phone's clock. */
  deadline: number;
  phase: 'counting' | 'sending' | 'unsent' | 'cancelling' | 'uncancelled';
}

export interface SosState {
  request: SosRequest | null;
  /** The server's latest word. */
  incident: Incident | null;
  /** The patient has put the incident's screen away. */
  lowered: boolean;
}

export const NO_SOS: SosState = { request: null, incident: null, lowered: false };

export const useSos = create<SosState>(() => NO_SOS);

/** The server has this countdown, and raises it whatever becomes of the phone. */
export const isHeldByServer = ({ request, incident }: SosState) =>
  incident?.status === 'countdown' && incident.id === request?.id;

export const changeRequest = (change: Partial<SosRequest>) =>
  useSos.setState(({ request }) => ({ request: request && { ...request, ...change } }));

export const dropRequest = () => useSos.setState({ request: null });

export const lowerStatus = () => useSos.setState({ lowered: true });

export const showStatus = () => useSos.setState({ lowered: false });

function isNews(incident: Incident, { request, incident: known }: SosState) {
  if (incident.id === known?.id) return incident.revision > known.revision;
  if (known && incident.createdAt < known.createdAt) return false;
  return isLive(incident) || incident.id === request?.id;
}

function countdownOf({ id, trigger, symptoms, deadline }: Incident): SosRequest {
  const left = Math.min(Math.max(elapsed(serverNow(), deadline), 0), SOS_TIMING.countdown);
  return { id, trigger, symptoms, deadline: Date.now() + left, phase: 'counting' };
}

/** Returns to a countdown that the patient left with the server, neither sent nor cancelled. */
export const reopenCountdown = (incident: Incident) =>
  useSos.setState({ request: { ...countdownOf(incident), phase: 'uncancelled' } });

function requestAfter(incident: Incident, request: SosRequest | null): SosRequest | null {
  if (incident.status === 'countdown') {
    const countdown = countdownOf(incident);
    if (request?.id === incident.id) return request;
    if (!request || request.phase === 'uncancelled') return countdown;
    return {
      ...request,
      id: incident.id,
      deadline: Math.min(request.deadline, countdown.deadline),
    };
  }
  if (request?.id !== incident.id) return request;
  // News of an earlier "I'm OK" must not swallow a call for help that was made since.
  const wantsHelp = request.phase === 'sending' || request.phase === 'unsent';
  return wantsHelp && incident.status === 'cancelled' ? request : null;
}

/** Takes in an incident from an answer, a socket event or a poll, in whatever order they come. */
export function receiveIncident(incident: Incident) {
  const state = useSos.getState();
  if (!isNews(incident, state)) return;
  const wasRaised = state.incident?.id === incident.id && isRaised(state.incident);
  useSos.setState({
    incident,
    request: requestAfter(incident, state.request),
    lowered: state.lowered && wasRaised && isRaised(incident),
  });
}
