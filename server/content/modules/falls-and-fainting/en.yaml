title: Falls and fainting
body: Heart medicines can cause dizziness, and blood thinners make a knock more serious. Your first urge will be to lift the person up. A short check before you do keeps them safer.
goals:
  - Act on the warning signs of a faint
  - Help someone up from the floor safely
  - Know which falls need a hospital
steps:
  warning:
    title: Catch the warning
    points:
      - Dizziness, nausea, clammy skin or fading sight often come just before a faint.
      - Have them sit or lie down at once, wherever they are.
      - Heat, too little water, standing up fast, low sugar, medicines or the heart itself can cause it.
  legs-up:
    title: If they faint
    points:
      - Look at their breathing first. If it is not normal, call $ambulance and start CPR.
      - If they are breathing normally, lay them on their back and raise their legs.
      - Call $ambulance even if they wake quickly. In a heart patient, a faint can mean a dangerous heart rhythm.
      - Keep them lying down, and keep watching their breathing.
  on-side:
    title: Breathing, but not waking? Roll them over
    points:
      - On their side they will not choke. Do this only if their breathing is normal, and the neck and back are not hurt.
      - Kneel beside them. Put the near arm out to the side, and hold the back of the far hand against their cheek.
      - Bend the far knee and pull it towards you, so that they roll onto their side.
      - Lift the chin gently. If their breathing stops being normal, roll them back and start CPR.
  check-injury:
    title: After a fall, check first
    points:
      - Ask them to stay still. Ask where it hurts, whether they hit their head, and whether they blacked out.
      - If the neck, back or hip hurts, do not move them.
      - If they are hurt or cannot get up, call $ambulance and keep them warm.
  get-up:
    title: Unhurt? Get up in stages
    points:
      - Bring a firm chair close. They roll onto their side, then onto hands and knees.
      - They crawl to the chair, put one foot flat on the floor, rise slowly and sit. You hold the chair steady.
      - After a bypass they must not push up on their arms or be pulled by them. Call for help instead.
  head-injury:
    title: A knock on the head needs a hospital
    points:
      - On blood thinners, a head injury can bleed inside the skull. Go to hospital now, even if they feel well.
      - Aspirin, clopidogrel and ticagrelor count as blood thinners here. Take the medicine list.
      - Trouble usually shows within a day, but can take three weeks. Go back at once for vomiting, a lasting headache or changed behaviour.
  safe-home:
    title: Prevent the next fall
    points:
      - Clear loose mats and wires. Keep a lamp by the bed and a night light on the way to the toilet.
      - Keep the bathroom floor dry. Add a grab bar, a non-slip mat and a stool, and leave the door unbolted.
      - On waking, they sit on the edge of the bed for a minute, then stand slowly.
dos:
  - Check breathing before anything else.
  - Choose footwear that grips, and get their eyes checked.
  - Look in on them yourself. A tracker misses some falls.
donts:
  - Do not pour water into the mouth of someone who has fainted.
  - Do not sit or stand them up to bring them round.
  - Do not haul them up by the arms.
callAmbulance:
  - They faint, even briefly.
  - They have chest pain, a racing heart, a fit, or trouble speaking or moving.
  - After a head knock they are drowsy or weak, or clear fluid runs from the ear or nose.
  - The neck, back or hip hurts, or they cannot get up.
callCareTeam:
  - They had any fall, even without injury.
  - They often feel dizzy on standing.
recap:
  - For a faint, check breathing, raise the legs and call $ambulance.
  - For a fall, check first, then get up slowly with a chair.
  - A head knock on blood thinners always goes to hospital.
questions:
  woke:
    situation: Your father, who has a stent, faints in the kitchen. He wakes in 20 seconds and says that he is fine.
    options:
      tea:
        text: Sit him up and give him sweet tea
        why: Sitting up can make him faint again, and the cause is still unknown.
      call:
        text: Keep him lying down and call $ambulance
        why: In a heart patient even a short faint can be a rhythm problem, and it can happen again.
      wait:
        text: Call only if it happens again
        why: The next time, the heart may not recover by itself.
  bump:
    situation: Your mother takes clopidogrel. She slips and bumps her head. There is no cut, and she feels normal.
    options:
      hospital:
        text: Take her to hospital now
        why: On a blood thinner, bleeding inside the head can begin with no signs.
      ice:
        text: Put ice on it and let her sleep
        why: Ice helps the bump, but sleep would hide the signs of bleeding inside.
      skip:
        text: Skip her clopidogrel for a few days
        why: That does not treat a bleed, and it can let a stent clot. The hospital must decide.
  hip:
    situation: After a fall, they are awake on the floor with bad pain in one hip.
    options:
      lift:
        text: Lift them onto the bed
        why: The hip may be broken, and moving it can do more damage.
      walk:
        text: See whether they can walk it off
        why: Weight on a broken hip makes it worse, and risks a second fall.
      still:
        text: Keep them still and warm, and call $ambulance
        why: The crew can move them safely. Cover them with a blanket and stay close.
