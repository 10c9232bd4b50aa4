import { useQuery } from '@tanstack/react-query';

/** The reference and its search, which are loaded only once someone looks for a drug. */
export const useDrugReference = () =>
  useQuery({
    queryKey: ['drug-reference'],
    queryFn: () => import('@dilasa/core/drugs'),
    staleTime: 'static',
    structuralSharing: false,
    meta: { persist: false },
  });
