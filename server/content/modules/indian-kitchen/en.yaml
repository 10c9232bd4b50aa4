title: The Indian kitchen
body: Dal, roti, sabzi and curd are already good food for a heart. What needs to change is mostly the salt, the oil and the portions. Cook one meal for the whole family, so that nobody eats like a patient. The nutritionist's own plan comes first.
goals:
  - Cut salt without losing taste
  - Fill a thali that is good for the heart
  - Know why low-sodium salt needs the doctor's word
steps:
  salt:
    title: One teaspoon of salt
    points:
      - The limit is under 5 g a person a day, about one teaspoon. That counts everything that they eat.
      - Indians eat 8 to 11 g on average. Start by leaving salt out of atta and rice, and off the table.
      - Sendha, black and pink salt are still salt.
  hidden-salt:
    title: Find the hidden salt
    points:
      - Pickle, papad, namkeen, biscuits, bread, chips and instant noodles carry a lot of it.
      - On a packet, multiply sodium by 2.5 to get salt. So 800 mg of sodium is 2 g of salt.
      - Get your flavour from lemon, tamarind, amchur and spices.
  thali:
    title: Fill the thali
    points:
      - Half the plate is vegetables and fruit. Potato does not count.
      - The other half is roti or rice, with dal, beans, egg or fish, and some curd.
      - Choose whole wheat, jowar, bajra or ragi over maida.
  oil:
    title: Measure the oil
    points:
      - A healthy adult needs about 27 g of oil and ghee a day in all, roughly five teaspoons. A heart patient is often given less.
      - Go easy on ghee, butter, cream, coconut oil and palm oil. Use mustard, groundnut or rice bran oil.
      - Steam, roast or pressure-cook instead of deep-frying.
  sweets:
    title: Keep sweets small
    points:
      - Aim for no more than 25 g of sugar a day, counting what goes into chai.
      - Jaggery, honey and fruit juice are sugar too.
      - Offer a whole guava, orange or apple instead.
  salt-substitute:
    title: Ask before low-sodium salt
    points:
      - Low-sodium salt is made with potassium. It is not safe with weak kidneys.
      - Many heart tablets, such as ramipril, telmisartan and spironolactone, already raise potassium. Too much upsets the heartbeat without warning.
      - Use it only if the cardiologist agrees. That goes for the family's shared pot too.
dos:
  - Measure salt and oil with a spoon.
  - Read the label on anything from a packet.
  - Tell the nutritionist what your family really eats.
donts:
  - Do not sprinkle salt on salad, fruit or curd.
  - Do not cook with vanaspati, or reuse frying oil.
  - Do not replace a medicine with a food or a home remedy.
callAmbulance:
  - What feels like gas after a meal comes with chest pressure, sweating or breathlessness.
  - They are struggling to breathe, or have a new fast or uneven heartbeat.
callCareTeam:
  - Ankles swell, or weight is up by more than 2 kg in 3 days.
  - Your kitchen already uses low-sodium salt, and the doctor does not know.
recap:
  - Under one teaspoon of salt a day, of any colour.
  - Half the thali is vegetables and fruit. Oil goes in by the spoon.
  - Low-sodium salt only if the cardiologist agrees.
questions:
  bland:
    situation: They say that the dal tastes of nothing now.
    options:
      sendha:
        text: Add sendha namak instead
        why: Rock salt has nearly as much sodium as ordinary salt.
      lemon:
        text: Add lemon and roasted jeera
        why: Sourness and spice bring the taste back without salt.
      pickle:
        text: Serve pickle on the side
        why: Pickle puts back the salt that you took out.
  substitute:
    situation: A relative brings low-sodium salt. The patient takes telmisartan.
    options:
      ask:
        text: Ask the cardiologist before using it
        why: Both the salt and the tablet raise potassium. The doctor may want a blood test first.
      use:
        text: Use it freely, since it is made for BP
        why: With this tablet, potassium can climb high enough to upset the heartbeat.
      family:
        text: Use it only in the family's dal, which they share
        why: They would still be eating it every day.
  plate:
    situation: You are choosing today's lunch.
    options:
      aloo:
        text: Rice, aloo sabzi and papad
        why: Potato does not count as a vegetable, and papad is salty.
      juice:
        text: Paratha with ghee, and a glass of juice
        why: This is heavy in saturated fat and sugar, and has no vegetables.
      half:
        text: Plenty of bhindi and salad, with roti, dal and curd
        why: Half vegetables, with whole grain and dal, is the thali to aim for.
