import { sampleAccounts } from '../samples/people';
import { PersonLinks } from './PersonLinks';

const RAMESH_AND_TEAM = ['ramesh', 'priya', 'meera', 'kavita', 'anita'];

const team = sampleAccounts.filter(({ key }) => RAMESH_AND_TEAM.includes(key));
const others = sampleAccounts.filter((account) => !team.includes(account));

export function People() {
  return (
    <>
      <h2>Sign in as</h2>
      <PersonLinks accounts={team} />
      <p>Each tab is its own phone. Open a second person with ↗ to watch an alert arrive.</p>
      <details>
        <summary>{others.length} more people</summary>
        <PersonLinks accounts={others} />
      </details>
    </>
  );
}
