import { Fragment } from 'react';
import CopyButton from './CopyButton';
import usePolledList from './usePolledList';

const LoginSection = () => {
  const logins = usePolledList('/dev/logins');

  return (
    <section>
      <h2>Test logins</h2>
      {logins.map((login, index) => (
        <Fragment key={login.email}>
          {login.brand !== logins[index - 1]?.brand && (
            <h3>
              {login.organisationName} <small>{login.description}</small>
            </h3>
          )}
          <div className="panel-row">
            {login.groupName.replace(/s$/, '')}
            <CopyButton text={login.email} />
          </div>
        </Fragment>
      ))}
    </section>
  );
};

export default LoginSection;
