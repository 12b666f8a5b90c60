import type { ScenarioContext } from './scenario';

/** A scenario's `prepare`: the preview then reports the camera, the gallery and notifications as denied. */
export function denyPermissions({ page }: ScenarioContext): Promise<unknown> {
  return page.evaluate(() => (window.arePermissionsDenied = true));
}
