import { useState } from 'react';
import { Devices } from './Devices';
import { Inbox } from './Inbox';
import { People } from './People';

const sections = [
  { title: 'People', Content: People },
  { title: 'SMS', Content: Inbox },
  { title: 'Devices', Content: Devices },
];

export function Panel({ startsOpen }: { startsOpen: boolean }) {
  const [open, setOpen] = useState(startsOpen ? sections[0] : undefined);
  return (
    <aside className="dev-panel" aria-label="Dev panel" lang="en" data-open={open !== undefined}>
      <div className="dev-strip">
        <span className="dev-badge">Dev</span>
        {sections.map((section) => (
          <button
            key={section.title}
            aria-expanded={section === open}
            onClick={() => setOpen(section === open ? undefined : section)}
          >
            {section.title}
          </button>
        ))}
        {open && (
          <button
            className="dev-fold"
            aria-label="Fold the panel"
            onClick={() => setOpen(undefined)}
          >
            ×
          </button>
        )}
      </div>
      {open && (
        <div key={open.title} className="dev-content">
          <open.Content />
        </div>
      )}
    </aside>
  );
}
