import type { presets as english } from '../en/presets';

export const presets: typeof english = {
  no_added_salt: { text: 'ऊपर से नमक न लें', note: 'अचार, पापड़ और नमकीन भी नहीं' },
  half_plate_vegetables: { text: 'आधी थाली सब्ज़ी', note: 'दोपहर और रात, सब्ज़ी या सलाद' },
  whole_grains: { text: 'मैदे की जगह साबुत अनाज', note: 'आटा, ज्वार, बाजरा या रागी' },
  dal: { text: 'एक कटोरी दाल या अंकुरित अनाज', note: 'राजमा और चना भी चलेगा' },
  no_fried_snacks: { text: 'तला हुआ और मिठाई नहीं', note: 'फल या भुना चना लें' },
  chai_without_sugar: { text: 'बिना चीनी की चाय', note: 'टोंड दूध से बनाएँ' },
  measure_oil: { text: 'हफ़्ते भर का तेल नापकर रखें', note: 'वनस्पति और दोबारा गरम किया तेल नहीं' },
  short_walk: { text: '10 मिनट टहलें', note: 'समतल जगह पर। तबीयत बिगड़े तो रुक जाएँ' },
  walk: { text: '20 मिनट टहलें', note: 'इतना धीरे कि बात कर सकें' },
  slow_breathing: { text: '5 मिनट धीरे-धीरे साँस लें', note: 'अनुलोम-विलोम, बिना साँस रोके' },
  chair_exercises: { text: 'कुर्सी पर 10 मिनट कसरत', note: 'टखने घुमाएँ, घुटने उठाएँ' },
  gentle_yoga: { text: 'हल्का योग', note: 'ज़ोर न लगाएँ, सिर नीचे वाले आसन न करें' },
  park_walk: { text: 'परिवार के साथ पार्क की सैर', note: 'तेज़ गर्मी, ठंड और धुएँ से बचें' },
};
