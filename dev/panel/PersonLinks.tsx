import { useSession } from '@/session/store';
import type { SampleAccount } from '../samples/people';
import { signInLink } from './sign-in-link';

export function PersonLinks({ accounts }: { accounts: SampleAccount[] }) {
  const ownPhone = useSession(({ user }) => user?.phone);
  return (
    <ul>
      {accounts.map(({ key, name, phone, role }) => (
        <li key={key} className="dev-person" aria-current={phone === ownPhone}>
          <a href={signInLink(key)}>
            <strong>{name}</strong>
            <small>{role.replace('_', ' ')}</small>
          </a>
          <a
            href={signInLink(key)}
            target="_blank"
            aria-label={`${name} in a new tab`}
            title="Open in a new tab"
          >
            ↗
          </a>
        </li>
      ))}
    </ul>
  );
}
