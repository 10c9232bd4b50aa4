title: Heart attack and stroke
body: You do not have to be sure, and you do not have to be a doctor. Your job is to notice the signs and make one phone call. The sooner you call, the more of the heart or brain can be saved.
goals:
  - Spot a heart attack, even one without chest pain
  - Know what to do until the ambulance comes
  - Check for a stroke in under a minute
steps:
  chest-signs:
    title: Know the chest signs
    points:
      - Pressure, squeezing, heaviness or pain in the middle or left of the chest.
      - It lasts more than a few minutes, keeps coming back, or comes at rest.
      - It can be mild, or feel like gas or acidity. Do not give an antacid and wait.
  other-signs:
    title: Know the quieter signs
    points:
      - Discomfort in either arm, the jaw, neck, back or upper belly.
      - Breathlessness, a cold sweat, nausea, dizziness or unexplained tiredness.
      - Older people, women and people with diabetes often have no chest pain at all. A second attack may not feel like the first.
  call-first:
    title: Call first
    points:
      - Call $ambulance, even if you are unsure. If it does not connect, try 112, the national emergency number.
      - Say "I think it is a heart attack". Give the district, town, address and a landmark, then your name and number.
      - An SOS in this app tells the care team. It does not replace this call.
      - If no ambulance can come, someone else drives to the hospital. The patient never drives.
  sit-and-stay:
    title: Sit them down and stay
    points:
      - Help them sit, and loosen tight clothes. Do not let them talk you out of calling.
      - Note the time. Ask someone to unlock the door, fetch the medicine list and wait outside.
      - If their doctor prescribed a tablet for under the tongue, such as Sorbitrate, give it as prescribed while they sit.
      - Skip that tablet if they feel faint, their upper BP is under 90, they take riociguat, or they took an erection medicine in the last two days.
  aspirin:
    title: Aspirin, only if it is safe
    points:
      - Do not give it if they are allergic, were told not to take it, are drowsy, or have bled recently.
      - Do not give it with stroke signs, after an injury, or for a sudden tearing pain in the chest or back.
      - If they take warfarin, Acitrom, apixaban or a similar blood thinner, ask the ambulance line or the doctor first.
      - Otherwise, once you have called, have them chew and swallow 300 mg of plain aspirin, one dose only. Ask the cardiologist now which tablets to keep ready.
  stroke-signs:
    title: Check for a stroke
    points:
      - Ask them to smile. Does one side of the face droop?
      - Ask them to raise both arms. Does one drift down?
      - Ask them to say their address. Is the speech slurred or muddled?
      - A sudden loss of balance or sight, or a sudden severe headache, counts too. One sign is enough.
  stroke-act:
    title: For a stroke, race the clock
    points:
      - Call $ambulance, even if the signs pass. Note when they began. Clot-dissolving medicine has to start within four and a half hours.
      - Give no aspirin, because the stroke may be a bleed. Give no food, water or extra BP tablet.
      - If they are drowsy, lay them on their side. Tell the hospital about any blood thinner.
dos:
  - Call first, then look for medicines.
  - Keep a written list of medicines, allergies and doctors' numbers.
  - Find out today which nearby hospital treats heart attacks day and night.
donts:
  - Do not wait for morning, or for a relative to arrive.
  - Do not be reassured by a normal BP, oxygen or home ECG reading.
  - Do not leave them alone.
callAmbulance:
  - Chest discomfort lasts more than a few minutes, keeps returning or comes at rest.
  - Their usual angina is still there 5 minutes after one under-the-tongue tablet.
  - They are suddenly breathless, in a cold sweat, or have a new fast or uneven heartbeat.
  - You see any sign of a stroke, even for a moment.
  - They stop responding and are not breathing normally. Then start CPR.
callCareTeam: []
recap:
  - Unsure? Call $ambulance anyway.
  - For a heart attack, call, sit them down, then give aspirin if it is safe.
  - For a stroke, check face, arms and speech. Call, note the time, and give nothing by mouth.
questions:
  gas:
    situation: After dinner your father has had a heavy chest for ten minutes, and he is sweating. He says it is only gas.
    options:
      antacid:
        text: Give an antacid and wait half an hour
        why: A heart attack often feels like gas. Heart muscle is lost while you wait.
      call:
        text: Call $ambulance and sit him down
        why: A heavy chest with sweating is a heart attack until a hospital says otherwise. Call even if he objects.
      measure:
        text: Check his BP, and call only if it is high
        why: BP can be normal during a heart attack. Go by the signs.
  droop:
    situation: Your mother's mouth suddenly droops and her words are slurred. You have called the ambulance.
    options:
      aspirin:
        text: Give her aspirin to chew
        why: Some strokes are a bleed in the brain, and aspirin would make that worse. Only a scan can tell.
      tablet:
        text: Give her water and an extra BP tablet
        why: She may not swallow safely, and a sudden drop in BP can do harm.
      time:
        text: Note the time and give nothing by mouth
        why: The hospital chooses the treatment by the time that it began.
  passed:
    situation: One arm went weak for five minutes. Now everything seems normal again.
    options:
      call:
        text: Call $ambulance now
        why: Signs that pass can be the warning before a big stroke. It is still an emergency.
      visit:
        text: Mention it at the next check-up
        why: A bigger stroke could come before then. This needs a hospital now.
      sleep:
        text: Let them sleep it off
        why: You would not see the signs return, and the hours for treatment would be lost.
