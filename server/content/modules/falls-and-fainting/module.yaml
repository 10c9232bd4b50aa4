id: 94d68648-a20b-46c1-91f8-2e146e3369e8
order: 3
group: emergency
icon: person
minutes: 5
steps: [warning, legs-up, on-side, check-injury, get-up, head-injury, safe-home]
questions:
  - { id: woke, options: [tea, call, wait], right: call }
  - { id: bump, options: [hospital, ice, skip], right: hospital }
  - { id: hip, options: [lift, walk, still], right: still }
alerts: []
sources:
  - title: NHLBI, Hypotension (archived text)
    url: http://www.nhlbi.nih.gov/health/health-topics/topics/hyp
  - title: Rotherham NHS, Life with anticoagulation
    url: https://therotherhamft.nhs.uk/patients-and-visitors/patient-information/life-with-anticoagulation
  - title: Sternal Precautions After Heart Bypass Surgery (patient handout)
    url: https://doctor123.org/Patient-Handouts/9889-Sternal-Precautions-After-Heart-Bypass-Surgery
  - title: MedlinePlus, Fainting (archived text)
    url: https://www.nlm.nih.gov/medlineplus/fainting.html
  - title: NHS 111 Wales, Fainting
    url: https://111.wales.nhs.uk/encyclopaedia/f/article/fainting
  - title: Hartford Hospital health library, what to do if you fall
    url: http://hartfordhospitaldocs.com/health-wellness/health-resources/health-library/detail?id=abn0462&lang=en-us
  - title: NHS, Head injury and concussion (copy)
    url: https://www.chadsmoormedicalpractice.nhs.uk/index.php?id=nhs-health-az&category=M&condition=minor-head-injury
  - title: CarePartners of Connecticut, How to Prevent Falls at Home
    url: https://www.carepartnersct.com/wellness/how-prevent-falls-home
  - title: MedlinePlus, Falls (archived text)
    url: https://www.nlm.nih.gov/medlineplus/falls.html
  - title: NHS, The recovery position (2016 copy)
    url: https://zana.com/a/cpr-recovery-position.1341
unsourced:
  - Any faint in a heart patient is an ambulance call. Start CPR if breathing is not normal, and pour no water into the mouth.
  - Antiplatelets count as blood thinners after a head injury.
  - Do not move someone with neck, back or hip pain. No pushing up on the arms after a bypass.
  - Report every fall and frequent dizziness. Trackers miss some falls.
  - Sit on the edge of the bed first; a dry floor, a stool and an unbolted bathroom door.
