id: 6052f508-3c8b-42a3-8bb8-ed8088011d16
order: 6
group: everyday
icon: pill
minutes: 6
steps: [routine, stent, know-them, missed-dose, painkillers, bleeding]
questions:
  - { id: dentist, options: [stop, half, ask], right: ask }
  - { id: forgot, options: [both, one, none], right: one }
  - { id: knee, options: [ask, once, food], right: ask }
alerts:
  - { about: missed_adherence, step: routine }
  - { about: heart_rate, direction: low, step: know-them }
sources:
  - title: NICE CG172 (older guidance), Taking drugs to reduce your risk
    url: https://www.nice.org.uk/guidance/cg172/ifp/chapter/Taking-drugs-to-reduce-your-risk
  - title: 'AHA, Top Things to Know: 2025 Guideline for Acute Coronary Syndromes'
    url: https://professional.heart.org/en/science-news/2025-test-heart-disease-and-stroke-statistics/top-things-to-know
  - title: 'NHS, Ticagrelor: how and when to take it'
    url: https://developer.api.nhs.uk/widgets/condition/?condition=/medicines/ticagrelor/
  - title: 'Cigna, Ticagrelor: important warning'
    url: https://www.cigna.com/knowledge-center/hw/medications/ticagrelor-a611050
  - title: NHS Reminds Statin Users Which Symptoms Require Urgent Medical Help (news report)
    url: https://particle.news/story/nhs-reminds-statin-users-which-symptoms-require-urgent-medical-help
  - title: 'Beta Blocker Warning: Contact GP Over Side Effects (news report of NHS advice)'
    url: https://britbrief.co.uk/health/nhs/beta-blocker-warning-contact-gp-over-side-effects.html
  - title: Kaiser Permanente, Reducing Risk of Another Heart Attack With Medicine
    url: https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.Reducing-Risk-of-Another-Heart-Attack-With-Medicine-Care-Instructions.ut2177
  - title: NHS, How and when to take furosemide
    url: https://www.nhs.uk/medicines/furosemide/how-and-when-to-take-furosemide/
  - title: Manor View Practice, Medicine Sick Day Rules
    url: https://manorviewpractice.co.uk/clinical-services/clinical-policies/medicine-sick-day-rules/
  - title: 'NHS, Anticoagulant medicines: side effects'
    url: https://developer.api.nhs.uk/widgets/condition/?condition=%2Fconditions%2Fanticoagulants%2Fside-effects%2F
  - title: Rotherham NHS, Life with anticoagulation
    url: https://therotherhamft.nhs.uk/patients-and-visitors/patient-information/life-with-anticoagulation
  - title: 'NHS, Clopidogrel: interactions with other medicines (2014)'
    url: http://www.nhs.uk/conditions/anti-platelets-clopidogrel/Pages/Interactions---other-medicines.aspx
  - title: MPR, Use caution when prescribing NSAIDs after recent MI (report of a JAMA study)
    url: https://www.empr.com/home/news/drug-news/use-caution-when-prescribing-nsaids-to-patients-after-recent-mi/
unsourced:
  - Never pause an antiplatelet without the cardiologist. Refill a week ahead, and report a missed dose the same day.
  - Check ingredient names, plan fasts with the doctor, and report new cough or breathlessness.
  - A good cholesterol result is no reason to stop a statin.
  - Ask before the next beta blocker dose if the pulse is under 50 or the person feels faint.
  - Swelling of the face, tongue or throat is an ambulance call.
  - The Indian painkiller brands, and asking before cold remedies and herbal products.
