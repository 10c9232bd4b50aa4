import type { Language } from '@dilasa/core/people';

// An SMS shows on a locked screen, so none names a value, a vital or a symptom. Each carries the
// time, because a retried one can arrive late.
export const SMS_TEMPLATES = {
  sign_in_code: {
    en: '{code} is your Dilasa sign-in code. It works for 5 minutes. Do not share it.',
    hi: '{code} आपका दिलासा साइन-इन कोड है। यह 5 मिनट चलेगा। इसे किसी को न बताएँ।',
  },
  sos: {
    en: 'Dilasa SOS, {time}: {name} needs help. Call {phone} now. Ambulance: {ambulance}.',
    hi: 'दिलासा SOS, {time}: {name} को मदद चाहिए। अभी {phone} पर फ़ोन करें। एम्बुलेंस: {ambulance}',
  },
  sos_unanswered: {
    en: 'Dilasa SOS, {time}: {name} is still waiting for help. Call {phone} now. Ambulance: {ambulance}.',
    hi: 'दिलासा SOS, {time}: {name} को अब भी मदद का इंतज़ार है। अभी {phone} पर फ़ोन करें। एम्बुलेंस: {ambulance}',
  },
  critical_alert: {
    en: 'Dilasa, {time}: {name} has a critical reading. Open Dilasa now.',
    hi: 'दिलासा, {time}: {name} की एक रीडिंग गंभीर है। अभी दिलासा खोलें।',
  },
  critical_alert_reminder: {
    en: 'Dilasa, {time}: the care team has not yet acknowledged a critical reading of {name}. Open Dilasa now.',
    hi: 'दिलासा, {time}: {name} की गंभीर रीडिंग केयर टीम ने अब तक नहीं देखी है। अभी दिलासा खोलें।',
  },
  plan_missed: {
    en: 'Dilasa, {time}: {name} has missed part of the care plan 3 days in a row. Please open Dilasa.',
    hi: 'दिलासा, {time}: {name} के केयर प्लान के कुछ काम लगातार 3 दिन छूटे हैं। कृपया दिलासा खोलें।',
  },
  escalation: {
    en: 'Dilasa, {time}: the care manager has raised a concern about {name}. Please open Dilasa.',
    hi: 'दिलासा, {time}: केयर मैनेजर ने {name} के बारे में एक ज़रूरी बात बताई है। कृपया दिलासा खोलें।',
  },
  call_starting: {
    en: 'Dilasa, {time}: your video call is about to start. Open Dilasa and press Join.',
    hi: 'दिलासा, {time}: आपकी वीडियो कॉल शुरू होने वाली है। दिलासा खोलकर “जुड़ें” दबाएँ।',
  },
  appointments_changed: {
    en: 'Dilasa, {time}: your care manager has updated your appointments. Open Dilasa to see them.',
    hi: 'दिलासा, {time}: केयर मैनेजर ने आपके अपॉइंटमेंट में बदलाव किया है। देखने के लिए दिलासा खोलें।',
  },
} satisfies Record<string, Record<Language, string>>;

export type SmsTemplate = keyof typeof SMS_TEMPLATES;
