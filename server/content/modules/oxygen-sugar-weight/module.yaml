id: 1e0546e7-a3aa-42fd-93b9-cffd44666284
order: 5
group: everyday
icon: drop
minutes: 6
steps: [oximeter, oxygen-numbers, glucometer, low-sugar, weigh, fluid]
questions:
  - { id: cold-hand, options: [recheck, ignore, evening], right: recheck }
  - { id: shaky, options: [barfi, nap, sugar], right: sugar }
  - { id: gain, options: [diet, team, double], right: team }
alerts:
  - { about: spo2, step: oxygen-numbers }
  - { about: glucose, direction: high, step: glucometer }
  - { about: glucose, direction: low, step: low-sugar }
  - { about: weight, step: fluid }
sources:
  - title: GP Direct, How to use a pulse oximeter at home
    url: https://gpdirect.co.uk/how-to-use-a-pulse-oximeter-at-home/
  - title: RCP Journals, Table 1, Definitions relating to NEWS2
    url: https://www.rcpjournals.org/highwire/markup/14242/expansion
  - title: FDA to Study Accuracy of Pulse Oximeters (blog report)
    url: https://www.dental-techguru.com/post/fda-to-study-accuracy-of-pulse-oximeters
  - title: American Diabetes Association, Treatment for Low Blood Glucose (2024)
    url: https://professionaleducation.diabetes.org/AssetListing/Insulin-Management-and-Strategies-20624/Treatment-for-Low-Blood-Glucose-40762
  - title: ADA Standards of Care, Definition of Glucose Abnormalities
    url: http://adastandardsapp.diabetes.org/ada-web-app/media/data/EN/Html/GL33/ENAS5576_3.2.0.0.html
  - title: NIDDK, Hypoglycemia (archived text)
    url: http://www.niddk.nih.gov/health-information/health-topics/Diabetes/hypoglycemia/Pages/index.aspx
  - title: Healthify NZ, Beta-blockers
    url: https://healthify.nz/medicines-a-z/b/beta-blockers
  - title: Asante, Heart failure zones
    url: https://www.asante.org/services/heart-and-vascular/patient-education/heart-failure-zones/
  - title: 'European Society of Cardiology, Heart Failure Matters: Weight gain'
    url: https://www.heartfailurematters.org/en_GB/Understanding-heart-failure/Weight-gain
  - title: CommonSpirit, Heart failure zones
    url: https://commonspirit.org/conditions-treatments/heart-failure-zones
unsourced:
  - Oxygen of exactly 92 is a call to the care team, so that lessons and alerts agree (the GP Direct page treats 92 as an emergency).
  - Oximeters read high on darker skin; avoid mehndi; symptoms outrank a normal number.
  - How to use a glucometer, and that HI and LO are critical.
  - Sugar that stays at 300 or more is an emergency (CDC advice, seen only as quoted elsewhere).
  - Voglibose needs pure glucose, as acarbose does. Chocolate and mithai act too slowly. Report every low.
  - Give nothing by mouth to someone who cannot swallow, and lay them on their side.
  - Sit a breathless person upright. Limit drinks only on the doctor's word.
