import type { signIn as english } from '../en/sign-in';

export const signIn: typeof english = {
  eyebrow: 'साइन इन',
  title: 'आपका दिल,\nअपनों के हाथों में।',
  phone: 'मोबाइल नंबर',
  phoneHint: 'हम इस नंबर पर SMS से एक कोड भेजेंगे।',
  sendCode: 'कोड भेजें',
  expired: 'आपको साइन आउट कर दिया गया है',
  expiredDetail: 'फिर से साइन इन करें। आपका सेव किया हुआ सब कुछ सुरक्षित है।',
  code: {
    title: 'कोड डालें',
    sentTo: 'इस नंबर पर दिलासा का SMS देखें',
    changeNumber: 'नंबर बदलें',
    label: '6 अंकों का कोड',
    submit: 'साइन इन करें',
    resendIn: 'SMS नहीं आया? {{seconds}} सेकंड बाद नया कोड मँगाएँ।',
    resend: 'नया कोड भेजें',
    resent: 'नया कोड आ रहा है',
  },
  awaiting: {
    eyebrow: 'नंबर की पुष्टि हो गई',
    giveNumber: 'जिस नंबर से साइन इन किया है, वह अपने केयर मैनेजर को दें।',
    comeBack: 'आपका नाम दर्ज होते ही दिलासा यहीं खुल जाएगा।',
    check: 'फिर से देखें',
    notYet: 'नाम अभी दर्ज नहीं हुआ',
  },
};
