import { useLazyModule } from '@/platform/use-lazy-module';

/** The reference and its search, which are loaded only once someone looks for a drug. */
export const useDrugReference = () =>
  useLazyModule('drug-reference', () => import('@dilasa/core/drugs'));
