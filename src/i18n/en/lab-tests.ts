export const labTests = {
  lipids: { name: 'Lipid profile', detail: 'Cholesterol and triglycerides' },
  hba1c: { name: 'HbA1c', detail: 'Average sugar over three months' },
  fasting_sugar: { name: 'Fasting blood sugar', detail: 'Sugar before breakfast' },
  kidney: { name: 'Kidney function test', detail: 'Creatinine and urea (KFT)' },
  electrolytes: { name: 'Electrolytes', detail: 'Sodium and potassium' },
  liver: { name: 'Liver function test', detail: 'Liver enzymes and bilirubin (LFT)' },
  blood_count: { name: 'Complete blood count', detail: 'Haemoglobin and platelets (CBC)' },
  thyroid: { name: 'Thyroid profile', detail: 'T3, T4 and TSH' },
  inr: { name: 'PT/INR', detail: 'Clotting time, on warfarin or Acitrom' },
  bnp: { name: 'NT-proBNP', detail: 'Strain on the heart' },
};
