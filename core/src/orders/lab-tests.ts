/** The tests on offer. An order holds the name, which the app shows in each reader's language. */
export const labTests = [
  { key: 'lipids', name: 'Lipid profile' },
  { key: 'hba1c', name: 'HbA1c' },
  { key: 'fasting_sugar', name: 'Fasting blood sugar' },
  { key: 'kidney', name: 'Kidney function test' },
  { key: 'electrolytes', name: 'Electrolytes' },
  { key: 'liver', name: 'Liver function test' },
  { key: 'blood_count', name: 'Complete blood count' },
  { key: 'thyroid', name: 'Thyroid profile' },
  { key: 'inr', name: 'PT/INR' },
  { key: 'bnp', name: 'NT-proBNP' },
] as const;
