id: 0b75706d-f41a-4aae-9181-4720b44098fd
order: 1
group: emergency
icon: heart
minutes: 6
steps: [chest-signs, other-signs, call-first, sit-and-stay, aspirin, stroke-signs, stroke-act]
questions:
  - { id: gas, options: [antacid, call, measure], right: call }
  - { id: droop, options: [aspirin, tablet, time], right: time }
  - { id: passed, options: [call, visit, sleep], right: call }
alerts:
  - { about: sos, step: call-first }
  - { about: heart_rate, direction: high, step: other-signs }
sources:
  - title: National Health Mission, National Ambulance Service
    url: http://nhm.gov.in/hi/nrhm-components/health-systems-strengthening/emri-patient-transport-service.html
  - title: Vikaspedia, Emergency Response Support System
    url: https://en.vikaspedia.in/social-welfare/women-and-child-development/emergency-response-support-system
  - title: Infogalactic, 108 (emergency telephone number)
    url: https://news.infogalactic.com/info/108_(emergency_telephone_number)
  - title: NHLBI, Heart Attack (archived text)
    url: http://www.nhlbi.nih.gov/health/health-topics/topics/heartattack
  - title: A.D.A.M., Heart attack first aid
    url: http://www.healthcentral.com/encyclopedia/adam/heart-attack-first-aid-4006439/treatment/
  - title: CHRISTUS Health, heart health FAQ
    url: https://christushealth.org/trinity/heart-hospital/patient-resources/your-heart-health/frequently-asked-questions
  - title: 'AHA, Top Things to Know: 2024 AHA and American Red Cross Guidelines for First Aid'
    url: https://professional.heart.org/en/science-news/2024-aha-and-american-red-cross-guidelines-for-first-aid/top-things-to-know
  - title: 'NHS, Heart attack: symptoms (copy)'
    url: https://hedgegrailpharmacy.co.uk/nhs_conditions_heart-attack_symptoms
  - title: Hurstville Private Hospital, Post Procedure Wrist Care
    url: https://hurstvilleprivate.com.au/specialties/cardiology/post-procedure-wrist-care
  - title: 'Kloner, Erectile Dysfunction and Hypertension: The Nitrate Contraindication (2007)'
    url: https://www.medscape.com/viewarticle/556235_7
  - title: MPR, Isosorbide dinitrate
    url: https://www.empr.com/drug/isosorbide-dinitrate/
  - title: Washington Regional, Stroke Signs and Symptoms
    url: https://www.wregional.com/neuroscience-institute/signs-and-symptoms
  - title: NHLBI, Stroke (archived text)
    url: http://www.nhlbi.nih.gov/health/health-topics/topics/stroke
  - title: Neurointervention.in (a clinic's site), Ischemic Stroke
    url: https://www.neurointervention.in/Ischemic-Stroke.html
  - title: CommonSpirit, Heart failure zones
    url: https://commonspirit.org/conditions-treatments/heart-failure-zones
unsourced:
  - Call the ambulance number first and 112 second; an SOS does not replace the call.
  - Do not give an antacid and wait. Normal home readings do not rule out a heart attack.
  - Note the time, unlock the door, and know the nearest hospital that treats heart attacks.
  - Give a nitrate only on the patient's own prescription, and not if faint or under 90 systolic.
  - Withhold aspirin if drowsy, after recent bleeding, with stroke signs or with tearing pain. Use plain aspirin, and ask first if on an anticoagulant.
  - In a stroke give no aspirin, food, water or extra BP tablet, lay a drowsy person on their side, and mention blood thinners.
