import CopyButton from './CopyButton';
import usePolledList from './usePolledList';

const VISIBLE_COUNT = 3;

const EmailSection = () => {
  const emails = usePolledList('/dev/emails');

  return (
    <section>
      <h2>Sent e-mails</h2>
      {emails.length === 0 && <p>None yet.</p>}
      {emails.slice(0, VISIBLE_COUNT).map((email, index) => (
        <div key={emails.length - index} className="panel-row">
          <span>
            {email.recipient}
            <br />
            <small>{email.subject}</small>
          </span>
          {email.code && <CopyButton text={email.code} />}
        </div>
      ))}
    </section>
  );
};

export default EmailSection;
