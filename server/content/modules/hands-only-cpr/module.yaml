id: c9ae92c6-a624-4604-9094-a28a932566e3
order: 2
group: emergency
icon: pulse
minutes: 5
steps: [check, call, hands, posture, push, aed, keep-going]
questions:
  - { id: gasping, options: [watch, water, start], right: start }
  - { id: bed, options: [floor, stay, sit], right: floor }
  - { id: crack, options: [stop, continue, lighter], right: continue }
offersCprPractice: true
alerts: []
sources:
  - title: British Heart Foundation, Hands-only CPR FAQs
    url: http://www.bhf.org.uk/heart-health/nation-of-lifesavers/hands-only-cpr/hands-only-cpr-faqs.aspx
  - title: Buffalo News, How to perform hands-only CPR (report of AHA advice)
    url: https://buffalonews.com/2018/03/15/how-to-perform-hands-only-cpr/
  - title: The Defib Store, Hands-only CPR (copy of British Heart Foundation advice)
    url: https://www.thedefibstore.co.nz/blogs/news/hand-only-cpr-hard-fast-no-kissing
  - title: NHLBI, Sudden Cardiac Arrest (archived text)
    url: http://www.nhlbi.nih.gov/health/health-topics/topics/scda
  - title: MedlinePlus, CPR (archived text)
    url: https://www.nlm.nih.gov/medlineplus/cpr.html
  - title: Richland County EMS, Basic Adult CPR
    url: https://ems.co.richland.wi.us/training/basic-adult-cpr/
  - title: 'SoCal First Aid, CPR: Components for Adults and Adolescents (rate and depth only)'
    url: https://socalfirstaid.com/?tcb_lightbox=clone-of-child-cpr
  - title: National First Aid (Australia), How to Use an AED
    url: https://www.nationalfirstaid.com.au/nfa-textbook/inc/html/57.html
  - title: AED Superstore, Where do I place AED electrode pads?
    url: https://www.aedsuperstore.com/resources/aed-electrode-pads-placed-body/
unsourced:
  - Start when unsure. Use the floor and the speakerphone, and do not look for a pulse.
  - Brief jerking is not recovery. Put nothing in the mouth. Never practise on a person.
  - Carry on despite a recent bypass. (On cracked ribs the lesson follows the British Heart Foundation, not the SoCal page, which lists them as a reason to stop.)
  - When to stop, and that someone who comes round still needs a hospital.
  - Do not leave to find an AED, stand clear while it checks, and restart at once after it.
