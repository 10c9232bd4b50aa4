import { formatPhone } from '@dilasa/core/input';
import { PROGRAMME_TIME_ZONE, SECOND } from '@dilasa/core/time';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/api/call';
import { devApi } from '../api';
import { sampleAccounts } from '../samples/people';

const clock = new Intl.DateTimeFormat('en-IN', {
  timeStyle: 'short',
  timeZone: PROGRAMME_TIME_ZONE,
});

const ownerOf = (phone: string) =>
  sampleAccounts.find((account) => account.phone === phone)?.name ?? formatPhone(phone);

export function Inbox() {
  const { data, isError } = useQuery({
    queryKey: ['sms'],
    queryFn: () => call(devApi.inbox),
    refetchInterval: SECOND,
    networkMode: 'always',
    retry: false,
  });

  return (
    <>
      <h2>SMS inbox</h2>
      {isError && <p role="alert">The dev server is not answering. Its terminal says why.</p>}
      {data?.items.length === 0 && (
        <p>Sign-in codes, critical alerts and SOS messages arrive here. None is really sent.</p>
      )}
      <ul>
        {data?.items.map(({ id, to, text, sentAt, code }) => (
          <li key={id} className="dev-sms">
            <strong>{ownerOf(to)}</strong>
            <small>{clock.format(new Date(sentAt))}</small>
            {code && <code>{code}</code>}
            <p>{text}</p>
          </li>
        ))}
      </ul>
    </>
  );
}
