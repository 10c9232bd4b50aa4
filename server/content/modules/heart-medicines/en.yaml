title: Heart medicines
body: The bag of tablets from the hospital can look alarming. Each one has a job in preventing the next attack. You need not learn every name. You need a routine, and a few firm rules.
goals:
  - Know what the main medicines are for
  - Handle a missed dose safely
  - Spot bleeding and other serious side effects
steps:
  routine:
    title: Build a routine
    points:
      - Give each medicine at the same time every day, exactly as the prescription says.
      - Buy the next strip a week before this one ends.
      - Read the ingredient under the brand name, so that two brands of one medicine are never both taken.
  stent:
    title: Never stop the blood thinners
    points:
      - Aspirin and a second tablet (clopidogrel, ticagrelor or prasugrel) keep clots from forming.
      - After a heart attack both are usually needed for at least a year, and aspirin for life.
      - Even a short gap can let a stent clot. If a dentist or another doctor wants a pause, ask the cardiologist first.
  know-them:
    title: Know the others
    points:
      - A statin, such as atorvastatin, lowers cholesterol. A good test result means that it is working, not that it can stop.
      - A beta blocker, such as metoprolol, slows the heart. If the resting pulse is under 50, or they feel faint, ask the care team before the next dose.
      - Names ending in -pril or -sartan lower BP, and protect the heart and kidneys.
      - A water tablet, such as furosemide, clears extra fluid. It is usually taken in the morning.
  missed-dose:
    title: If a dose is missed
    points:
      - Never give two doses together to catch up.
      - Whether to take it late depends on the medicine. Ask the care team.
      - Tell them the same day about any missed blood thinner.
  painkillers:
    title: Ask before any painkiller
    points:
      - Ibuprofen, diclofenac and similar painkillers raise the risk of bleeding, and of another heart attack.
      - They are sold as Brufen, Combiflam, Voveran, Zerodol, Nise and Meftal, among others.
      - Ask the doctor now what to keep at home for pain. Ask about cold remedies and Ayurvedic or herbal products too.
  bleeding:
    title: Watch for bleeding
    points:
      - A small bruise after a knock is expected.
      - Press a cut firmly with a clean cloth for 10 minutes.
      - Black stool, blood in the urine, severe bruising or a nosebleed that lasts over 10 minutes needs a hospital now.
dos:
  - Show the medicine list to every doctor, dentist and chemist.
  - Plan any religious fast with the doctor.
  - Report side effects. There is often another tablet to try.
donts:
  - Do not start, stop or change a dose yourself.
  - Do not stop because they feel well.
  - Do not give anyone else's tablets.
callAmbulance:
  - Bleeding is heavy, or does not stop after 10 minutes of pressure.
  - They vomit or cough blood, or the vomit looks like coffee grounds.
  - They have a sudden severe headache or back pain.
  - The face, tongue or throat swells, or breathing is hard.
callCareTeam:
  - A blood thinner was missed, or has run out.
  - They have fever, vomiting or bad diarrhoea. The doctor may pause some tablets.
  - They have unexplained muscle pain, yellow eyes or dark urine.
  - They have a new wheeze, cough or mild breathlessness.
recap:
  - Every tablet, every day. Only the cardiologist stops a blood thinner.
  - Never double a dose.
  - Ask before any painkiller, and take bleeding seriously.
questions:
  dentist:
    situation: Three months after a stent, the dentist says to stop clopidogrel for five days before pulling a tooth.
    options:
      stop:
        text: Stop it, as the dentist says
        why: A few days without it can let a new stent clot and cause a heart attack.
      half:
        text: Give half a tablet instead
        why: Half a dose may not protect the stent. It is still a change that only the cardiologist can make.
      ask:
        text: Keep giving it, and ask the cardiologist
        why: The cardiologist and the dentist can agree on a safe plan.
  forgot:
    situation: At the evening dose, you find the morning's ticagrelor still in the box.
    options:
      both:
        text: Give both tablets now
        why: A double dose raises the risk of bleeding, and does not make up for the gap.
      one:
        text: Give only the evening tablet, and tell the care team
        why: Go back to the usual times, and let the team know the same day.
      none:
        text: Skip tonight too, and start afresh tomorrow
        why: That leaves the heart unprotected for even longer.
  knee:
    situation: Their knee aches. A neighbour offers a Combiflam.
    options:
      ask:
        text: Say no, and ask the care team what is safe
        why: Combiflam contains ibuprofen, which adds to the risk of bleeding and strains the heart.
      once:
        text: Give just one
        why: Even a short course carries a risk after a heart attack.
      food:
        text: Give it after food
        why: Food does not remove the risk of bleeding, or the risk to the heart.
