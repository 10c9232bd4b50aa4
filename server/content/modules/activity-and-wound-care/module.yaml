id: fbe80a03-340e-4a66-9797-8ac1b397674a
order: 8
group: recovery
icon: footprints
minutes: 5
steps: [walk, talk-test, no-lifting, stent-site, pillow, wound]
questions:
  - { id: puffing, options: [push, rest, quit], right: rest }
  - { id: getting-up, options: [both, one, roll], right: roll }
  - { id: oozing, options: [team, haldi, wait], right: team }
alerts:
  - { about: steps, step: walk }
sources:
  - title: 'A.D.A.M., Heart attack: discharge'
    url: https://default.adam.com/content.aspx?gid=000090&pid=60&productid=82
  - title: 'A.D.A.M., Heart attack: discharge (another edition)'
    url: https://ssl.adam.com/content.aspx?productid=617&pid=60&gid=000090
  - title: Cambridge University Hospitals, Cardiac rehabilitation walking programme
    url: https://www.cuh.nhs.uk/patient-information/cardiac-rehabilitation-walking-programme/
  - title: Chest Heart & Stroke Scotland, Home exercises and walking
    url: https://dev.chss.org.uk/heart-information-and-support/about-your-heart-condition/common-heart-conditions/heart-attack/recovering-at-home-2/home-exercises-and-walking/
  - title: Rotherham NHS, Physical activity after a heart attack
    url: https://therotherhamft.nhs.uk/patients-and-visitors/patient-information/physical-activity-after-a-heart-attack
  - title: NICE CG172, Helping you recover from a heart attack
    url: https://www.nice.org.uk/guidance/cg172/ifp/chapter/Helping-you-recover-from-a-heart-attack
  - title: CATCH (Australia), Returning to your daily activities
    url: https://catchsa.com.au/daily-activity.aspx
  - title: Cleveland Clinic, Instructions for going home after your procedure
    url: https://my.clevelandclinic.org/departments/heart/patient-education/recovery-care/interventional-procedures/after-your-interventional-procedure
  - title: Hurstville Private Hospital, Post Procedure Wrist Care
    url: https://hurstvilleprivate.com.au/specialties/cardiology/post-procedure-wrist-care
  - title: Rx.Health, How do I care for my access site?
    url: https://know.rx.health/support/solutions/articles/48000486712-how-do-i-care-for-my-access-site-
  - title: Sternal Precautions After Heart Bypass Surgery (patient handout)
    url: https://doctor123.org/Patient-Handouts/9889-Sternal-Precautions-After-Heart-Bypass-Surgery
  - title: Mary Washington Healthcare, Sternal Precautions and Move in the Tube
    url: https://www.marywashingtonhealthcare.com/our-services/heart-health/cardiac-surgery/sternal-precautions-and-move-in-the-tube
  - title: Manning Children's health library, home recovery after heart surgery
    url: https://manningchildrens.org/health-library/content/?C=83222&CT=3
unsourced:
  - Avoid heat, cold, smog, straining, breath-holding and kapalbhati.
  - A fast-growing lump, or a cold, pale or numb limb, is an emergency.
  - Report a clicking breastbone, an opening wound, a painful swollen calf, and chest pain on a walk.
  - No turmeric, oil or powder on a wound. No buckets, squat toilets or two-wheelers until cleared.
