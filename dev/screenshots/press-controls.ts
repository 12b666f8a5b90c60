import type { ScenarioContext } from './scenario';

type Control = [role: 'button' | 'tab' | 'radio' | 'checkbox', name: string | RegExp];

/** Returns scenario steps that press each control in turn, waiting for the screen to settle between them. */
export function pressControls(...controls: Control[]): (context: ScenarioContext) => Promise<void> {
  return async ({ page, waitUntilIdle }) => {
    for (const [role, name] of controls) {
      await waitUntilIdle();
      await page.getByRole(role, { name, exact: true }).last().click();
    }
  };
}
