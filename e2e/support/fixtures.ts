import { test as base, expect } from '@playwright/test';
import { Preview } from './Preview';

/** Fails any test during which the page throws or React reports an error. */
export const test = base.extend<{ preview: Preview }>({
  async preview({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      const isFailedRequest = message.text().startsWith('Failed to load');
      if (message.type() === 'error' && !isFailedRequest) {
        errors.push(message.text());
      }
    });
    await provide(new Preview(page));
    expect(errors.filter(text => !text.includes(SIMULATED_CRASH))).toEqual([]);
  },
});

export const SIMULATED_CRASH = 'Simulated crash';

export { expect };
