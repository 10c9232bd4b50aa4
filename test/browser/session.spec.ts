import { staffApi } from '@dilasa/core/people';
import { createStaff } from '../support/people';
import { reading, saveReadings } from '../support/readings';
import { expect, test } from './support';

// How Socket.IO's packets begin.
const CONNECTED = '40';
const EVENT = '42';

test('a link keeps its address, a lost socket catches up, and deactivation signs out', async ({
  open,
  server,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/401/);
  // The caregiver's group has an `/alerts` too, and is the first that the router finds.
  const page = await open(team.coach, '/alerts?from=sms');

  // The connection breaks in place of delivering any event.
  let connections = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (String(message).startsWith(CONNECTED)) connections++;
      if (String(message).startsWith(EVENT)) void socket.close();
      else socket.send(message);
    });
  });
  await page.reload();
  await expect.poll(() => connections).toBe(1);
  await expect(page.getByText('No open alerts')).toBeVisible();
  await expect(page).toHaveURL('/alerts?from=sms');

  await saveReadings(team.patient, reading('glucose', 212));
  await expect.poll(() => connections).toBeGreaterThan(1);
  await expect(page.getByText(/212/)).toBeVisible();

  const successor = await createStaff(server, 'coach');
  await team.careManager.call(staffApi.deactivate, {
    params: { id: team.coach.id },
    body: { successorId: successor.id },
  });
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
