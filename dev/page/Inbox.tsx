import { devApi, live } from './devApi';
import { FillIn } from './FillIn';
import { Problem } from './Problem';
import { when } from './wording';

const sixDigits = /\b\d{6}\b/;

export function Inbox() {
  const { data: mails, error } = devApi.useMailsQuery(undefined, live);
  return (
    <>
      <p className="quiet">
        All mail from the server lands here, whatever its address. None leaves
        this machine.
      </p>
      <Problem error={error} />
      <ul className="list">
        {mails?.length === 0 && (
          <li>No mail yet. Sign up, or ask for a sign-in code.</li>
        )}
        {mails?.map(({ to, subject, text, receivedAt }) => (
          <li key={receivedAt + to} className="stack tight">
            <h3>{subject}</h3>
            <p className="quiet">
              {to.join(', ')} · {when(receivedAt)}
            </p>
            <p className="typed">{text.trim()}</p>
          </li>
        ))}
      </ul>
    </>
  );
}

export function LatestCode({ phones }: { phones: string[] }) {
  const { data: mails } = devApi.useMailsQuery();
  const mail = mails?.find(({ text }) => sixDigits.test(text));
  const code = mail?.text.match(sixDigits)?.[0];
  if (!code) {
    return null;
  }
  return (
    <footer className="row" aria-live="polite">
      <p className="quiet whole">Latest code, mailed to {mail.to.join(', ')}</p>
      <strong className="figure grow">{code}</strong>
      <FillIn phones={phones} values={{ 'one-time-code': code }} />
    </footer>
  );
}
