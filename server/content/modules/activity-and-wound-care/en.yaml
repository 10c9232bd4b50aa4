title: Activity and wound care
body: It is natural to want them to stay in bed, but a healing heart gets stronger with gentle movement. Your part is to walk beside them, carry the heavy things and look at the wound each day. The hospital's own instructions come first.
goals:
  - Build up walking at a safe pace
  - Protect a stent wound or a healing breastbone
  - Spot bleeding and infection early
steps:
  walk:
    title: Start with a short walk
    points:
      - Begin with 5 to 10 minutes on flat ground near home. Go along at first.
      - Add a little on most days. From about six weeks, if the doctor agrees, aim for 30 minutes a day.
      - Wait two hours after a heavy meal. Avoid midday heat, cold dawns and smog.
  talk-test:
    title: Use the talk test
    points:
      - They should be able to chat while they walk. If they cannot, stop and rest.
      - Stop at once for chest pain, dizziness or an uneven heartbeat.
      - Skip the walk on a day of fever, new breathlessness or unusual tiredness.
  no-lifting:
    title: Leave the lifting to others
    points:
      - After a heart attack, no heavy lifting for 4 to 6 weeks. That includes buckets, gas cylinders and grandchildren.
      - After a stent through the wrist, nothing over 2 kg for 4 days. Through the groin, nothing over 4.5 kg for a week.
      - After a bypass, keep to the surgeon's limit, usually for up to three months.
  stent-site:
    title: Care for a stent wound
    points:
      - A bruise and a small lump are normal. Wash daily with soap and water, and keep it dry. Do not soak it for a week.
      - If the groin bleeds, lay them flat and press firmly for 10 minutes. Then tell the care team.
      - If the bleeding is heavy or does not stop, keep pressing and call $ambulance.
  pillow:
    title: Protect the breastbone after a bypass
    points:
      - The bone needs 8 to 12 weeks to heal. Have them hug a pillow when they cough.
      - To get out of bed, they roll onto one side, and stand using their legs, with arms close to the body.
      - Never pull them up by the arms.
  wound:
    title: Look at the wound every day
    points:
      - Wash your hands first. Clean it gently with soap and warm water.
      - Look for redness, swelling, oozing or a smell, and check for fever.
      - Put nothing on it. No haldi, oil, powder or ointment.
dos:
  - Ask about cardiac rehabilitation. You can take part too.
  - Let them rest for 30 to 60 minutes in the afternoon.
  - Ask the doctor before they return to work, driving or sex.
donts:
  - Do not keep them in bed all day.
  - No straining on the toilet, breath-holding or kapalbhati.
  - After a bypass, no squat toilet or two-wheeler until the surgeon agrees.
callAmbulance:
  - Chest pain does not settle within a few minutes of rest, or they faint.
  - A wound bleeds heavily, or still bleeds after 10 minutes of pressure.
  - A lump at the wound grows fast, or that hand or foot turns cold, pale or numb.
callCareTeam:
  - They have a fever of 38 °C (100.4 °F) or more.
  - The wound is red, swollen, oozing, smelly or opening, or the breastbone clicks.
  - A calf is painful and swollen. Call at once.
  - A walk brought on chest pain, even though rest settled it.
recap:
  - Walk a little more on most days, at a pace that allows talking.
  - No heavy lifting, and never pull them by the arms.
  - Look at the wound daily. Fever or oozing means a call.
questions:
  puffing:
    situation: On a walk, they can manage only a word or two between breaths.
    options:
      push:
        text: Encourage them to finish the round
        why: Being unable to talk means that the heart is working too hard.
      rest:
        text: Stop and rest, and go slower next time
        why: That is the talk test. If rest does not settle it, or the chest hurts, call $ambulance.
      quit:
        text: Give up walks for good
        why: Walking helps the heart to recover. It only needs a gentler pace.
  getting-up:
    situation: Two weeks after a bypass, your father holds out his hands to be pulled out of bed.
    options:
      both:
        text: Pull gently by both hands
        why: Any pull on the arms strains the healing breastbone.
      one:
        text: Pull by one arm only
        why: That twists the breastbone as well as straining it.
      roll:
        text: Help him roll to his side and stand with his legs
        why: This keeps the strain off the bone while it heals.
  oozing:
    situation: The wound is red and oozing a little. The thermometer shows 100.8 °F.
    options:
      team:
        text: Call the care team now
        why: These are signs of infection, which needs a doctor today.
      haldi:
        text: Put haldi on it and cover it
        why: Home remedies can add germs, and they hide how the wound looks.
      wait:
        text: Watch it for two or three days
        why: An infection can spread deeper in that time.
