/** Empties the server's answers to the Dashboard, which then throws as it renders. */
export function breakDashboard({ page, errors }) {
  // When a background render meets the error first, React reports it as #520 before the boundary gets it.
  page.on('pageerror', ({ message }) => {
    if (message.includes('React error #520')) {
      errors.pop();
    }
  });
  return page.route('**/api/metrics*', async call =>
    call.fulfill({ response: await call.fetch(), json: {} }),
  );
}
