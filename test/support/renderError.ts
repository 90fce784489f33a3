/** Empties the server's answers to the Dashboard, which then throws as it renders. */
export function breakDashboard({ page }) {
  return page.route('**/api/metrics*', async call =>
    call.fulfill({ response: await call.fetch(), json: {} }),
  );
}
