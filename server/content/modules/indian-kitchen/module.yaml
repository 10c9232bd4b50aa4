id: 1a7d930f-27c2-4208-b047-6ae43671b887
order: 7
group: recovery
icon: pot
minutes: 5
steps: [salt, hidden-salt, thali, oil, sweets, salt-substitute]
questions:
  - { id: bland, options: [sendha, lemon, pickle], right: lemon }
  - { id: substitute, options: [ask, use, family], right: ask }
  - { id: plate, options: [aloo, juice, half], right: half }
alerts: []
sources:
  - title: WHO Western Pacific, Healthy diet
    url: https://www.who.int/westernpacific/health-topics/healthy-diet/1
  - title: WHO healthy diet fact sheet (blog copy)
    url: https://boomersnotsenior.blogspot.com/search/label/eating%20well
  - title: IBTimes India, Salt consumption among Indians exceeds WHO limit (2025 report of ICMR-NIE)
    url: https://www.ibtimes.co.in/salt-consumption-among-indians-exceed-who-limit-raises-stroke-kidney-disease-risk-icmr-885354
  - title: The Quint, Daily salt intake among Indians higher than WHO limit (2023 report of an ICMR survey)
    url: https://www.thequint.com/fit/daily-salt-intake-among-indians-higher-than-prescribed-who-limit
  - title: ICMR Dietary Guidelines 2024 (third-party summary)
    url: https://instapdf.in/icmr-dietary-guidelines-2024/
  - title: New Indian Express, report of the ICMR-NIN 2024 guidelines
    url: https://www.newindianexpress.com/nation/2024/May/09/over-50-diseases-due-to-unhealthy-diets
  - title: The Uttam Hindu, WHO issues new guidelines on sodium consumption (report)
    url: https://theuttamhindu.com/lifestyle/who-issues-new-guidelines-on-sodium-consumption-417637
  - title: Kaiser Permanente, Reducing Risk of Another Heart Attack With Medicine
    url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.Reducing-Risk-of-Another-Heart-Attack-With-Medicine-Care-Instructions.ut2177
  - title: NHLBI, Heart Attack (archived text)
    url: http://www.nhlbi.nih.gov/health/health-topics/topics/heartattack
  - title: 'European Society of Cardiology, Heart Failure Matters: Weight gain'
    url: https://www.heartfailurematters.org/en_GB/Understanding-heart-failure/Weight-gain
  - title: CommonSpirit, Heart failure zones
    url: https://commonspirit.org/conditions-treatments/heart-failure-zones
unsourced:
  - 27 g of oil is about five teaspoons, and heart patients are often given less.
  - Rock, black and pink salt are still salt, and jaggery is still sugar.
  - The choice of flavourings, oils, grains and ways of cooking; no vanaspati or reused oil.
  - Which heart tablets raise potassium, its effect on the heartbeat, and using low-sodium salt only on the cardiologist's word.
