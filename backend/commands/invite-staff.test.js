import { expect, test } from 'vitest';
import { signIn } from '#testing/caller.js';
import { newInstallation, refusedWith } from '#testing/installation.js';
import { startRollout } from '#testing/rollout.js';

test('the operator lets a utility back in after its only staff user has mistyped their address', async () => {
  const installation = await newInstallation();
  const server = await installation.start();
  const { staff } = await startRollout(server);
  await staff.patch(`/users/${staff.uid}`, { email: 'sdae@utility.example' });
  await server.stop();

  const invite = (email) => installation.run(['invite-staff', email, 'Sade Staffer']);
  expect(await invite('sade@utility')).toEqual(refusedWith('whole domain'));
  expect(await invite('Sade@Utility.example')).toMatchObject({ code: 0 });
  expect(await signIn(await installation.start(), staff.email)).toMatchObject({ role: 'staff', status: 'active' });
});
