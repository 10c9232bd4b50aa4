import { before, HOUR } from '@dilasa/core/time';
import { sendMessage } from '@dilasa/server/chat/messages';
import { markRead } from '@dilasa/server/chat/threads';
import { sampleThreads } from '../samples/chat';
import { samplePatients, type SampleKey } from '../samples/people';
import { access, at, type Seed } from './seed';

/** Every member has read the messages that are older than this. */
const MAX_UNREAD_AGE = 2 * HOUR;

export const seedChat: Seed = async (work) => {
  for (const { patient, messages } of sampleThreads) {
    for (const [ageMs, sender, text] of messages) {
      const senderAccess = await access(work, sender, patient);
      await sendMessage(at(work, before(work.now, ageMs)), senderAccess, { text });
    }

    const readCount = messages.filter(([ageMs]) => ageMs > MAX_UNREAD_AGE).length;
    const { careManager = 'anita' } = samplePatients[patient];
    const members: SampleKey[] = [patient, 'meera', 'kavita', careManager];
    for (const member of members) {
      await markRead(work, await access(work, member, patient), readCount);
    }
  }
};
