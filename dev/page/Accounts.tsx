import { samplePassword, signInAccounts } from '../sample/accounts';
import { FillIn } from './FillIn';

export function Accounts({ phones }: { phones: string[] }) {
  return (
    <>
      <p className="quiet">
        Each signs in like any other account, with the password{' '}
        <code>{samplePassword}</code>. The label is how it starts out.
      </p>
      <ul className="list">
        {signInAccounts.map(({ label, about, account }) => (
          <li key={account.email} className="stack tight">
            <div className="row">
              <h3>{account.name}</h3>
              <span className="badge" data-state={label.toLowerCase()}>
                {label}
              </span>
            </div>
            <p className="quiet">{about}</p>
            <div className="row">
              <code>{account.email}</code>
              <FillIn
                phones={phones}
                values={{
                  username: account.email,
                  'current-password': samplePassword,
                }}
              />
            </div>
          </li>
        ))}
      </ul>
    </>
  );
}
