title: Hands-only CPR
body: When a heart stops, your hands can keep blood moving to the brain until help comes. You need no certificate and no mouth-to-mouth. Imperfect CPR is far better than none. This method is for adults and teenagers, not for young children.
goals:
  - Tell in seconds whether someone needs CPR
  - Put your hands in the right place
  - Push deep enough and fast enough, and keep going
steps:
  check:
    title: Shout, tap and look
    points:
      - Make sure that it is safe to go near. Tap both shoulders and shout their name.
      - Look at the chest. Occasional gasps are not normal breathing.
      - No response and no normal breathing means CPR, now. Do not hunt for a pulse.
  call:
    title: Call, on speaker
    points:
      - Call $ambulance and put the phone on the floor, on speaker. If someone is with you, they call while you start.
      - Say "not responding, not breathing", then your address and a landmark.
      - Lay the person face up on the floor. A mattress is too soft.
  hands:
    title: Place your hands
    points:
      - Kneel close beside the chest.
      - Put the heel of one hand in the centre of the chest, on the lower half of the breastbone.
      - Put your other hand on top of it.
  posture:
    title: Lock your arms
    points:
      - Straighten your elbows, and keep them straight.
      - Lean forward until your shoulders are right above your hands, so that your weight does the work.
  push:
    title: Push hard and fast
    points:
      - Push straight down, 5 to 6 cm.
      - Push 100 to 120 times a minute, about twice a second. The CPR beat in this app keeps time for you.
      - Let the chest come all the way up after each push.
      - Carry on even if you feel a rib crack, or they have had a bypass. Bones heal.
  aed:
    title: If there is an AED
    points:
      - An AED is a machine that can shock a heart back into rhythm. Send someone else for it. Never leave to look for one.
      - Switch it on and follow its voice. On the bare, dry chest, one pad goes on their upper right side, and the other below their left armpit.
      - Keep the pads 8 cm from a pacemaker. Nobody touches the person while it checks or shocks.
      - Push again straight afterwards, whether it gave a shock or not.
  keep-going:
    title: Keep going
    points:
      - Never pause for more than 10 seconds.
      - If you have a helper, swap every 2 minutes.
      - Stop only when they wake or breathe normally, the ambulance crew takes over, or you cannot go on.
dos:
  - Start even if you are not sure.
  - Shout for neighbours to open the door and take turns.
  - Practise on a firm cushion with the beat, and show your family.
donts:
  - Do not put water, tablets or anything else in the mouth.
  - Do not mistake gasps or brief jerking for recovery.
  - Never practise on a person.
callAmbulance:
  - They collapse, or you cannot wake them.
  - They are not breathing, or are only gasping.
  - They came round after CPR. They still need a hospital at once.
callCareTeam: []
recap:
  - No response and no normal breathing? Call $ambulance and start.
  - Centre of the chest, arms straight, 5 to 6 cm deep.
  - 100 to 120 pushes a minute, until help takes over.
questions:
  gasping:
    situation: Someone collapses and does not answer. Every few seconds there is a loud gasp.
    options:
      watch:
        text: They are breathing, so wait and watch
        why: Gasping is not breathing. It is a sign that the heart has stopped.
      water:
        text: Sprinkle water and try to give a sip
        why: Water can choke them, and it uses up the minutes that matter most.
      start:
        text: Call $ambulance and start pushing
        why: No response and only gasps means that the heart has stopped. CPR keeps blood going to the brain.
  bed:
    situation: The person who needs CPR is lying on a soft bed.
    options:
      floor:
        text: Slide them to the floor and start
        why: On a firm surface each push squeezes the heart. Protect the head as you move them.
      stay:
        text: Push gently where they are
        why: The mattress sinks instead of the chest, and gentle pushes move too little blood.
      sit:
        text: Prop them up on pillows
        why: CPR needs them flat on their back, so that blood can reach the brain.
  crack:
    situation: A minute into CPR you feel something crack under your hands.
    options:
      stop:
        text: Stop and wait for the ambulance
        why: When you stop, the blood stops. A rib can heal later.
      continue:
        text: Keep pushing, just as deep
        why: This is common, and it does not mean that you did it wrong. Keep your hands in the centre and carry on.
      lighter:
        text: Carry on, but lightly
        why: Shallow pushes do not get blood to the brain. Stay at 5 to 6 cm.
