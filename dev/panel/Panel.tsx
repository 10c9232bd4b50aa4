import { useState, type ComponentType } from 'react';
import { Devices } from './Devices';
import { Inbox } from './Inbox';
import { People } from './People';

const sections: { title: string; Content: ComponentType<{ onSend: () => void }> }[] = [
  { title: 'People', Content: People },
  { title: 'SMS', Content: Inbox },
  { title: 'Devices', Content: Devices },
];

/** As in frame.css. Without room, the open panel stands above the app and squeezes it. */
const hasRoomBeside = () => matchMedia('(min-width: 760px)').matches;

export function Panel({ startsSignedOut }: { startsSignedOut: boolean }) {
  const [open, setOpen] = useState(startsSignedOut && hasRoomBeside() ? sections[0] : undefined);
  const fold = () => setOpen(undefined);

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
          <button className="dev-fold" aria-label="Fold the panel" onClick={fold}>
            ×
          </button>
        )}
      </div>
      {open && (
        <div key={open.title} className="dev-content">
          <open.Content onSend={() => hasRoomBeside() || fold()} />
        </div>
      )}
    </aside>
  );
}
