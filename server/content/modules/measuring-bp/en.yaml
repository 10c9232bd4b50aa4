title: Measuring BP
body: The doctor adjusts medicines by the numbers that you take at home. A cup of chai or a hanging arm can make a good BP look bad. A few small habits give a reading that everyone can trust.
goals:
  - Seat the person and place the cuff correctly
  - Know when and how often to measure
  - Know what to do about a very high or low number
steps:
  prepare:
    title: Get ready
    points:
      - No chai, coffee, tobacco or exercise for 30 minutes before.
      - Ask them to pass urine first.
      - Use an automatic upper-arm machine with a cuff that fits. Wrist machines are less reliable.
  sit:
    title: Seat them well
    points:
      - Use a chair, not the bed or the floor.
      - Back against the chair, feet flat, legs uncrossed.
      - Wait five quiet minutes. No talking, no phone.
  cuff:
    title: Put on the cuff
    points:
      - Wrap it on bare skin, with its lower edge just above the bend of the elbow.
      - If one arm reads clearly higher than the other, always use that arm.
      - Avoid an arm with a dialysis fistula, a fresh angiography puncture or a surgery wound.
  arm:
    title: Rest the arm
    points:
      - Rest the arm on a table, so that the cuff is level with the heart.
      - If the table is low, put a cushion under the arm. A hanging arm reads too high.
  twice:
    title: Measure twice
    points:
      - Press start, and both of you stay quiet. Wait one minute, then measure again.
      - Do this in the morning before medicines, and in the evening.
      - Record every reading, not only the better one.
  very-high:
    title: Know what the number means
    points:
      - One reading a little over the target is no reason to panic. The doctor goes by the pattern over several days.
      - If the upper number is 180 or more, or the lower is 120 or more, ask how they feel. With chest pain, breathlessness or stroke signs, call $ambulance.
      - If they feel well, wait two minutes and repeat. Still that high? Call the care team now.
      - Under 90/60 is low. Have them sit or lie down, and call the care team.
dos:
  - Measure at the same times each day.
  - Take the machine to a check-up, so that they can watch you use it.
  - Tell the doctor if the pulse is uneven. It can make the machine wrong.
donts:
  - Do not put the cuff over a sleeve.
  - Do not give an extra tablet for a high reading.
  - Do not skip a tablet because the reading is good.
callAmbulance:
  - A very high reading comes with chest or back pain, or breathlessness.
  - There is weakness, numbness, or trouble seeing or speaking, at any reading.
  - They faint.
callCareTeam:
  - It is 180/120 or more on a repeat, even though they feel well.
  - It is under 90/60, or they are dizzy.
recap:
  - Five quiet minutes, back supported, feet flat.
  - Cuff on bare skin, level with the heart.
  - Two readings, a minute apart. Never change a medicine yourself.
questions:
  chai:
    situation: It is time for the evening BP. They have just come in from a walk and had a cup of chai.
    options:
      now:
        text: Measure now, to keep to the time
        why: Both the walk and the chai change BP for a while, so the number would mislead the doctor.
      wait:
        text: Wait 30 minutes, then measure
        why: Half an hour, ending with five quiet minutes in the chair, gives a true reading.
      skip:
        text: Skip today
        why: There is no need to lose the reading. A little later is fine.
  high:
    situation: The machine shows 186/104. They feel completely well.
    options:
      repeat:
        text: Repeat in two minutes, and call the care team if it stays high
        why: One reading can be wrong. A second one that high needs the doctor's advice now.
      tablet:
        text: Give an extra BP tablet
        why: An extra dose can drop the BP too far. Only the doctor changes a dose.
      ignore:
        text: Ignore it, since they feel well
        why: Very high BP often causes no symptoms, and still does harm.
  breathless:
    situation: The machine shows 192/122. They are breathless, and their chest hurts.
    options:
      rest:
        text: Let them rest, and measure in an hour
        why: With these symptoms, an hour is too long to wait.
      message:
        text: Send the doctor a message
        why: A message may not be read in time. This needs an ambulance.
      call:
        text: Call $ambulance
        why: Very high BP with chest pain or breathlessness is an emergency. Do not wait to measure again.
