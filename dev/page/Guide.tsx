const steps = [
  [
    'Apply',
    'On phone A, sign up with any address. For the ID, take a photo and pick the drawn card.',
  ],
  [
    'Approve',
    'With Two phones ticked, fill in the reviewer from Accounts on phone B and sign in. The mailed code appears at the foot of this panel. Approve your own application, and phone A moves on by itself.',
  ],
  [
    'Bid',
    'Under Customer, post a request. It arrives on phone A at once. Open it and bid 85만 (₩850,000) a month, with a 50% residual and a service item.',
  ],
  [
    'Win',
    'Under Customer, select the bid. Phone A gets a push, and a deal under Customers.',
  ],
  [
    'Deliver',
    'Take the deal through its stages, with the drawn cars as delivery photos. The Dashboard counts it.',
  ],
];

export function Guide() {
  return (
    <>
      <h2>From sign-up to a delivered car</h2>
      <ol className="steps">
        {steps.map(([title, text]) => (
          <li key={title}>
            <h3>{title}</h3>
            <p>{text}</p>
          </li>
        ))}
      </ol>
      <p className="quiet">
        To just look around, sign in with the first of the Accounts. The
        controls above a phone take it offline, deny a permission or fail an
        upload.
      </p>
    </>
  );
}
