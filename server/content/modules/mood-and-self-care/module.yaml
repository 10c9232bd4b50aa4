id: 62deddc2-3401-4660-917d-d40ebaa79513
order: 9
group: recovery
icon: care
minutes: 5
steps: [listen, depression, crisis, tobacco, share, own-health]
questions:
  - { id: withdrawn, options: [team, time, strong], right: team }
  - { id: burden, options: [subject, space, stay], right: stay }
  - { id: slip, options: [scold, restart, gutkha], right: restart }
alerts: []
sources:
  - title: 'A.D.A.M., Heart attack: discharge'
    url: https://default.adam.com/content.aspx?gid=000090&pid=60&productid=82
  - title: Recovering after a heart attack (a doctor's site, reporting an NHS figure)
    url: http://doctorbabu.co.in/heart/recovery/
  - title: NIH SeniorHealth, Depression (archived text)
    url: http://nihseniorhealth.gov/depression/toc.html
  - title: Shillong Times, Tele-MANAS helpline handles over 18.1 lakh calls (2025 report of a Lok Sabha reply)
    url: https://theshillongtimes.com/2025/02/07/tele-manas-mental-health-helpline-handles-over-18-1-lakh-calls-centre/
  - title: Free Press Journal, tobacco packs to carry toll-free number (2018)
    url: http://www.freepressjournal.in/headlines/tobacco-products-cigarette-packs-to-have-toll-free-number-to-help-fight-addiction/1250629
  - title: Free Press Journal, study of the Mumbai quitline centre (2026)
    url: https://www.freepressjournal.in/mumbai/national-tobacco-quitline-centre-at-tata-memorial-centre-achieves-strong-quit-rates-despite-handling-only-30-per-cent-of-calls-study
  - title: Cochrane, Does stopping smoking make people with heart disease less likely to have another heart attack?
    url: https://cochrane.org/news/featured-review-does-stopping-smoking-make-people-heart-disease-less-likely-have-another-heart
  - title: NIH SeniorHealth, Quitting Smoking (archived text)
    url: http://nihseniorhealth.gov/quittingsmoking/toc.html
  - title: National Institute on Aging, Tips for Caregivers (report)
    url: https://my-tra.org/?p=10937
  - title: National Institute on Aging, Take Care of Yourself as a Caregiver
    url: https://www.nia.nih.gov/health/infographics/take-care-yourself-caregiver
  - title: healthfinder.gov, Get Support if You Are a Caregiver (2012 archive)
    url: https://cybercemetery.unt.edu/archive/oilspill/20121017011937/http:/www.healthfinder.gov/prevention/ViewTopic.aspx?topicID=83&cnt=1&areaID=5&TopicContentID=528
unsourced:
  - Talk of suicide needs action now. Ask directly, stay, and secure medicines and pesticides.
  - Self-harm, and panic with heart attack signs, are ambulance calls. Report refused food or medicines.
  - Over-protection slows recovery.
  - Every form of tobacco counts, cravings pass in minutes, and a slip is restarted without blame.
  - Train a second person. Tele-MANAS is for caregivers too.
