import { SECOND } from '@dilasa/core/time';
import type { Admission, Candidate, Signal } from '@dilasa/core/video';
import { noop } from '@tanstack/react-query';
import type { Tracks } from './devices';

interface LinkOptions {
  linkId: string;
  iceServers: Admission['iceServers'];
  ourTracks: () => Tracks;
  send: (signal: Signal) => void;
  onTrack: (track: MediaStreamTrack) => void;
  /** Called each second in which sound or picture arrived. */
  onMedia: () => void;
}

async function bytesReceivedBy(connection: RTCPeerConnection) {
  let bytes = 0;
  (await connection.getStats()).forEach((report: RTCInboundRtpStreamStats) => {
    if (report.type === 'inbound-rtp') bytes += report.bytesReceived ?? 0;
  });
  return bytes;
}

/**
 * One WebRTC connection. It always has a channel for sound and one for picture, so that a camera
 * can come and go with no new negotiation.
 */
export function openLink({ linkId, iceServers, ourTracks, send, onTrack, onMedia }: LinkOptions) {
  const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  connection.ontrack = ({ track }) => onTrack(track);
  connection.onicecandidate = ({ candidate: found }) => {
    if (found)
      send({
        type: 'candidate',
        linkId,
        candidate: { candidate: found.candidate, sdpMid: found.sdpMid },
      });
  };

  let received = 0;
  async function listen() {
    const bytes = await bytesReceivedBy(connection);
    if (bytes > received && connection.signalingState !== 'closed') onMedia();
    received = bytes;
  }
  const timer = setInterval(() => listen().catch(noop), SECOND);

  const sendOurTracks = () =>
    Promise.all(
      connection
        .getTransceivers()
        .map(({ sender, receiver }) =>
          sender.replaceTrack(ourTracks()[receiver.track.kind] ?? null),
        ),
    );

  async function describeOurSide(type: 'offer' | 'answer') {
    // Tracks of one stream are kept in step, lips with voice.
    const stream = new MediaStream();
    for (const channel of connection.getTransceivers()) {
      channel.direction = 'sendrecv';
      channel.sender.setStreams(stream);
    }
    await sendOurTracks();
    await connection.setLocalDescription();
    send({ type, linkId, sdp: connection.localDescription?.sdp ?? '' });
  }

  return {
    linkId,
    sendOurTracks,
    offer() {
      connection.addTransceiver('audio');
      connection.addTransceiver('video');
      return describeOurSide('offer');
    },
    async accept({ type, sdp }: RTCSessionDescriptionInit) {
      await connection.setRemoteDescription({ type, sdp });
      if (type === 'offer') await describeOurSide('answer');
    },
    takesCandidates: () => connection.remoteDescription !== null,
    addCandidate: (candidate: Candidate) => connection.addIceCandidate(candidate),
    close() {
      clearInterval(timer);
      connection.close();
    },
  };
}

export type Link = ReturnType<typeof openLink>;
