import { createContext, use, type ReactNode } from 'react';
import { SplitView, useWide } from '@/ui';
import { TabStack } from './TabStack';

const IndexContent = createContext<ReactNode>(null);

interface ListDetailStackProps {
  list: ReactNode;
  /** Fills the detail's place on a wide window while nothing is open. */
  placeholder: ReactNode;
}

/**
 * The layout of a tab whose routes are the details of one list. On a phone they stack over the
 * list; on a wide window they open beside it, and it keeps its place.
 */
export function ListDetailStack({ list, placeholder }: ListDetailStackProps) {
  const wide = useWide();
  return (
    <IndexContent value={wide ? placeholder : list}>
      <SplitView list={wide && list} detail={<TabStack animated={!wide} />} placeholder={null} />
    </IndexContent>
  );
}

/** The index route of a `ListDetailStack`. */
export const ListDetailIndex = () => use(IndexContent);
