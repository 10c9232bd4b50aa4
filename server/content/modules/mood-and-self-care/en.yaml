title: Mood, tobacco and you
body: A heart attack shakes the whole family. Fear, tears and a short temper are common, in the patient and in you. Looking after the mind, and after yourself, is part of the treatment.
goals:
  - Tell ordinary low days from depression
  - Help someone give up tobacco without a fight
  - Keep your own strength up
steps:
  listen:
    title: Expect some low days
    points:
      - Sadness and worry are normal at first. They mostly ease in two or three weeks.
      - Sit with them and ask how they feel. You do not need answers. Listening is enough.
      - Let them do what they safely can. Too much protection slows recovery.
  depression:
    title: Know when it is depression
    points:
      - About one in five heart patients has depression. It is an illness, and it can be treated.
      - Look for lost interest, guilt, irritability, poor focus, or changed sleep or appetite.
      - If several of these last over two weeks, tell the care team.
  crisis:
    title: If they talk of dying, act now
    points:
      - Ask plainly whether they are thinking of ending their life. Asking does not put the idea there.
      - Stay with them. Lock away spare medicines and pesticides.
      - Call Tele-MANAS on 14416. It is free, day and night, in many Indian languages. If the danger is immediate, call 112.
  tobacco:
    title: Help them give up tobacco
    points:
      - Heart patients who stop smoking are about a third less likely to die of heart disease or stroke. Bidi, hookah, gutkha and khaini must go too.
      - Choose a date together, and plan what to do when a craving comes. It passes in minutes.
      - The free Quitline is 1800-11-2356. Keep trying if it is busy. Ask the doctor about nicotine gum or patches.
  share:
    title: Share the work
    points:
      - List the jobs, and let each relative choose one. Small requests are easier to accept.
      - Teach a second person the medicines and the emergency plan.
  own-health:
    title: Look after yourself
    points:
      - Aim for 7 to 8 hours of sleep, and a half-hour walk on five days a week. Keep your own check-ups.
      - Keep one thing that is only for you, such as a friend or a hobby.
      - Exhaustion, anger or hopelessness means that you need help too. Tele-MANAS is for you as well.
dos:
  - Keep the whole home free of smoke.
  - Notice small wins, and say so.
  - Say yes when someone offers to help.
donts:
  - Do not brush off their fears.
  - Do not scold after a slip with tobacco. Help them start again.
  - Do not keep talk of suicide a secret.
callAmbulance:
  - They have harmed themselves, or swallowed extra tablets or poison.
  - What looks like panic comes with chest pain, sweating or breathlessness. It may be the heart.
callCareTeam:
  - Low mood has lasted more than two weeks, or they speak of dying.
  - They refuse medicines or food.
  - You feel that you cannot cope.
recap:
  - Low for over two weeks? Tell the care team.
  - Any talk of suicide? Stay with them and call 14416.
  - Share the work. Your health matters too.
questions:
  withdrawn:
    situation: For a month now they have slept badly, eaten little, and shown no interest in anything.
    options:
      team:
        text: Talk with them, and tell the care team
        why: More than two weeks of this suggests depression, and treatment helps.
      time:
        text: Give it a few more months
        why: Ordinary low mood eases in two or three weeks. This has gone on longer.
      strong:
        text: Tell them to be strong
        why: Depression is not weakness, and being told this can make them stop talking.
  burden:
    situation: They say quietly, "You would all be better off if I were dead."
    options:
      subject:
        text: Change the subject, so as not to encourage it
        why: Talking about it does not plant the idea. Silence leaves them alone with it.
      space:
        text: Leave them alone to calm down
        why: This is when they most need someone close by.
      stay:
        text: Stay, ask directly, and call 14416
        why: Take it seriously every time. A counsellor will guide you both.
  slip:
    situation: After three weeks without tobacco, you find them smoking a bidi.
    options:
      scold:
        text: Scold them in front of the family
        why: Shame makes people hide the habit instead of ending it.
      restart:
        text: Ask what set it off, and start again today
        why: Many people need several tries. Knowing the trigger makes the next one stronger.
      gutkha:
        text: Suggest gutkha instead
        why: Chewed tobacco harms the heart too.
