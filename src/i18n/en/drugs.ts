export const drugs = {
  search: 'Medicine or brand',
  hint: 'Type the name as it is on the strip, such as Ecosprin or aspirin.',
  asTyped: 'Use “{{name}}” as typed',
  notListed: 'For a medicine that is not listed',
  noMatch: 'Nothing in the list matches. Check the spelling, in English letters.',
  credit:
    'Names from RxNorm, courtesy of the US National Library of Medicine, and DrugCentral (CC BY 4.0). No pharmacist has reviewed the brands, so check the ingredient.',
};
