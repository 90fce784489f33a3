const startingWith = text => new RegExp(`^${text}`);

async function openBidForm({ phone, tap, t }) {
  await phone.page
    .getByTestId('request')
    .filter({ hasNotText: t('labels.bidStatus.submitted') })
    .first()
    .click();
  await tap('bids.detail.bid');
}

const dealer = (calls, reach = undefined) => ({ as: 'dealer', calls, reach });
const reviewer = (calls, reach = undefined) => ({
  as: 'reviewer',
  calls,
  reach,
});

/** Each screen that loads data: who sees it, the paths that it waits for, and the way there from launch. */
export const loadingScreens = {
  privacy: {
    calls: /\/operator/,
    // What it loads comes last.
    whole: true,
    async reach({ tap }) {
      await tap('auth.signUp.title');
      await tap('auth.signUp.readNotice');
    },
  },
  suspended: { as: 'suspended', calls: /\/operator/ },

  feed: dealer(/\/requests/),
  // A request that is still in the feed opens at once, from its row.
  request: dealer(/\/requests\/[\w-]{36}/, async ({ phone, tap, t }) => {
    await tap('requests.myBids');
    await tap('bids.list.view.lost');
    await phone.page
      .getByRole('button', { name: t('bids.outcome.noOneChosen') })
      .first()
      .click();
  }),
  'bid-form': dealer(/\/requests\/[\w-]{36}/, openBidForm),
  'template-picker': dealer(/\/templates/, async tour => {
    await openBidForm(tour);
    await tour.tap('bids.form.loadTemplate');
  }),
  'my-bids': dealer(/\/bids/, ({ tap }) => tap('requests.myBids')),
  templates: dealer(/\/templates/, ({ tap }) => tap('requests.templates')),

  customers: dealer(/\/deals/, ({ tab }) => tab('customers')),
  deal: dealer(/\/deals\/[\w-]{36}/, async ({ phone, tab, t }) => {
    await tab('customers');
    await phone.page
      .getByRole('button', { name: t('customers.next.firstContact') })
      .first()
      .click();
  }),
  'deals-won': dealer(/\/deals/, async ({ phone, tab, t }) => {
    await tab('dashboard');
    await phone.tap(startingWith(`${t('dashboard.funnel.selected')},`));
  }),
  dashboard: dealer(/\/metrics/, ({ tab }) => tab('dashboard')),
  inbox: dealer(/\/notifications/, async ({ phone, tab, t }) => {
    await tab('profile');
    await phone.tap(startingWith(t('inbox.title')));
  }),

  'review-queue': reviewer(/\/review\/applications/),
  'review-application': reviewer(/\/review\/dealers\/[\w-]{36}/, ({ phone }) =>
    phone.tap(/최수아/),
  ),
  'review-dealers': reviewer(/\/review\/dealers/, ({ tab }) => tab('dealers')),
  'review-dealer': reviewer(
    /\/review\/dealers\/[\w-]{36}/,
    async ({ phone, tab, tap }) => {
      await tab('dealers');
      await tap('labels.dealerStatus.suspended');
      await phone.tap(/강현우/);
    },
  ),
};
