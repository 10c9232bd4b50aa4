title: Oxygen, sugar and weight
body: Three small machines can show trouble before it can be felt. Each has a number or two worth remembering. Whatever a machine says, believe the person first.
goals:
  - Get a true oxygen reading, and know when it is too low
  - Treat low sugar with the 15-15 rule
  - Spot fluid building up from the morning weight
steps:
  oximeter:
    title: Measure oxygen
    points:
      - Let them rest for five minutes, and warm the hand.
      - Clip it on the index or middle finger, with no nail polish or dark mehndi. Keep the hand still, at heart level.
      - Wait at least a minute, until the number is steady. Oxygen is marked SpO2. The other number is the pulse.
  oxygen-numbers:
    title: Read the oxygen number
    points:
      - 95 or more is fine. If it is lower, check again straight away.
      - Still 92 to 94? Call the care team now. Still under 92? Call $ambulance.
      - The machine can read too high on darker skin. Breathlessness, confusion or blue lips are an emergency at any number.
      - With a lung disease such as COPD, the doctor may set a lower target.
  glucometer:
    title: Measure sugar
    points:
      - Wash and dry their hands. Use a new needle and a strip that has not expired.
      - Prick the side of a fingertip, and touch the strip to the drop.
      - At 300 or more, or if the meter shows HI, call the care team now. If it stays that high, or they are vomiting, drowsy or breathing hard, call $ambulance.
  low-sugar:
    title: Treat low sugar
    points:
      - Under 70 is low. Look for sweating, shaking, hunger or confusion. Some heart medicines hide the shaking.
      - If they can swallow, give 15 g of sugar. That is one tablespoon, or half a glass (120 ml) of juice. If they take acarbose, miglitol or voglibose, it must be glucose.
      - Test again in 15 minutes, and repeat while it is under 70. Then give a snack if the next meal is an hour or more away.
      - If they cannot swallow or will not wake, give nothing by mouth. Lay them on their side and call $ambulance.
  weigh:
    title: Weigh every morning
    points:
      - Weigh after passing urine, and before chai or breakfast.
      - Use the same scale on a hard floor, in the same kind of clothes.
  fluid:
    title: Watch for fluid
    points:
      - A quick gain is usually water that a tired heart is not clearing.
      - More than 2 kg in 3 days? Call the care team today.
      - Call too for swollen ankles, needing more pillows, or waking up breathless.
dos:
  - Keep glucose powder where everyone can find it.
  - Sit a breathless person upright.
  - Check a surprising number again, if the person looks well.
donts:
  - Do not treat low sugar with chocolate or mithai. They act too slowly.
  - Do not share needles.
  - Do not change water tablets or limit drinks unless the doctor says so.
callAmbulance:
  - Oxygen is under 92 on a recheck.
  - They are struggling to breathe, are confused, have blue lips, or cough up pink froth.
  - With low sugar, they have a fit, cannot swallow or will not wake.
  - Sugar stays at 300 or more, or is high with vomiting or hard breathing.
callCareTeam:
  - Oxygen is 92 to 94 on a recheck.
  - Sugar fell under 70, because it can fall again. Under 54, or LO, give sugar and call at once.
  - Weight is up by more than 2 kg in 3 days.
recap:
  - Oxygen under 92 on a recheck needs the ambulance.
  - Sugar under 70 needs 15 g of sugar, and a test in 15 minutes.
  - Over 2 kg in 3 days needs a call to the care team.
questions:
  cold-hand:
    situation: On a cold morning the oximeter shows 89. They are chatting and breathing easily, but their fingers are icy.
    options:
      recheck:
        text: Warm the hand and check again now
        why: Cold fingers give false readings. If it is still under 92, call $ambulance.
      ignore:
        text: Ignore it, since they look well
        why: It may be a false reading, but only a recheck can tell you that.
      evening:
        text: Check again in the evening
        why: If 89 is true, it is an emergency. Find out now.
  shaky:
    situation: Your mother is sweaty and shaky, but awake. Her sugar is 62.
    options:
      barfi:
        text: Give her a piece of barfi
        why: The fat in mithai slows the sugar down. She needs something faster.
      nap:
        text: Let her lie down until lunch
        why: Sugar can keep falling, and she could become unconscious.
      sugar:
        text: Give a tablespoon of sugar or glucose, and test in 15 minutes
        why: That is the 15-15 rule. Repeat it while she is under 70, and tell the care team.
  gain:
    situation: Weight was 68 kg on Monday and is 70.5 kg on Thursday. Their slippers feel tight.
    options:
      diet:
        text: Serve smaller meals
        why: Fat does not build up that fast. This is probably water.
      team:
        text: Call the care team today
        why: More than 2 kg in 3 days, with swelling, suggests fluid. It is easier to treat early.
      double:
        text: Double the water tablet
        why: That can harm the kidneys and drop the BP. Only the doctor changes a dose.
