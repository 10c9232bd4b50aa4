export const advice = {
  restAndRepeat: 'Sit quietly for five minutes, then measure again.',
  repeatSoon: 'Sit down, rest for two minutes and measure again. Take no extra medicine.',
  lieDown: 'Lie down with your legs raised, and measure again.',
  riseSlowly: 'Stand up slowly, and lie down if you feel dizzy.',
  askBeforeDose: 'If it stays low, ask your care team before your next heart medicine.',
  callIfSame: 'If it is no better, call your care team now.',
  callTeam: 'Call your care team now.',
  warningSigns:
    'With chest pain, breathlessness, fainting, weakness, or trouble seeing or speaking, call the ambulance.',
  sitUpright: 'Sit upright, warm your hand and measure again now.',
  lowOxygenSigns: 'If it is still this low, or you are breathless, call the ambulance.',
  takeSugar: 'Take a tablespoon of glucose powder or sugar, or half a glass of juice, now.',
  retestSugar:
    'Test again in 15 minutes. If it is still low, take the same again and call your care team.',
  lowSugarSigns:
    'If you are very drowsy or cannot swallow, take nothing by mouth and call the ambulance.',
  washAndRetest: 'Wash and dry your hands, then test again.',
  avoidSweets: 'Avoid sweets and sweet drinks, and take your medicines as prescribed.',
  emergencyIfSame: 'If it stays this high, you need urgent care. Call your care team now.',
  highSugarSigns: 'With vomiting, fruity breath or difficult breathing, call the ambulance.',
  weighAgain: 'Weigh yourself again tomorrow morning, before eating.',
  fluidSigns:
    'If your legs are more swollen or you are more breathless, call your care team today.',
  dryingSigns: 'If you are dizzy, very thirsty or eating poorly, call your care team today.',
  restToday: 'That is more walking than your doctor planned. Take it easy for the rest of the day.',
};
