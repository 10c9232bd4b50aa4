id: fecb47e1-7779-4f32-81ab-a8678771b58b
order: 4
group: everyday
icon: gauge
minutes: 5
steps: [prepare, sit, cuff, arm, twice, very-high]
questions:
  - { id: chai, options: [now, wait, skip], right: wait }
  - { id: high, options: [repeat, tablet, ignore], right: repeat }
  - { id: breathless, options: [rest, message, call], right: call }
alerts:
  - { about: blood_pressure, step: very-high }
sources:
  - title: Circulation Research 2021;128:827, Table 2, Procedures for Use of HBPM
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC8034801/table/T2
  - title: Union Health, Home Blood Pressure Monitoring (report of AHA advice)
    url: https://know.rx.health/support/solutions/articles/48001278989-union-health-home-blood-pressure-monitoring
  - title: J Clin Hypertens 2018;20:1116, Table 3, recommendations for home BP monitoring
    url: https://pmc.ncbi.nlm.nih.gov/articles/PMC8030885/table/jch13284-tbl-0003
  - title: NICE NG136, Recommendations
    url: http://nice.org.uk/guidance/NG136/chapter/recommendations
  - title: NHLBI, Hypotension (archived text)
    url: http://www.nhlbi.nih.gov/health/health-topics/topics/hyp
  - title: AHA, When To Call 911 About High Blood Pressure
    url: https://heart.org/en/health-topics/high-blood-pressure/understanding-blood-pressure-readings/hypertensive-crisis-when-you-should-call-911-for-high-blood-pressure
unsourced:
  - Chai counts as caffeine, and chewed tobacco as smoking.
  - Use a chair. A hanging arm reads high.
  - Avoid an arm with a fistula, a fresh puncture or a wound.
  - Either half of 180/120 is enough to act on, as in the alerts. A faint is an ambulance call.
