import { type BackendAddresses, LOOPBACK_HOST } from './addresses';

async function sendHubCommand({ ports }: BackendAddresses, command: string): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.hub}/functions/${command}`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`Emulator hub command ${command} failed with status ${response.status}`);
}

/** For bulk loads. It affects the whole backend. */
export async function runWithTriggersDisabled<Result>(
  addresses: BackendAddresses,
  callback: () => Promise<Result>,
): Promise<Result> {
  await sendHubCommand(addresses, 'disableBackgroundTriggers');
  try {
    return await callback();
  } finally {
    await sendHubCommand(addresses, 'enableBackgroundTriggers');
  }
}
