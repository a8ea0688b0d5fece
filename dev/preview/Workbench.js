import EmailSection from './EmailSection';
import GpsSection from './GpsSection';
import LoginSection from './LoginSection';
import NetworkSection from './NetworkSection';
import PermissionSection from './PermissionSection';
import PushSection from './PushSection';

/** The app in a phone frame, beside the controls of the simulated device. */
const Workbench = () => (
  <div className="workbench">
    <div className="phone">
      <iframe title="Waypost" src="/" />
    </div>
    <aside className="panel">
      <header>
        <h1>Waypost preview</h1>
        <p>Copy a test login, then the code from its e-mail.</p>
      </header>
      <EmailSection />
      <LoginSection />
      <NetworkSection />
      <PermissionSection />
      <GpsSection />
      <PushSection />
    </aside>
  </div>
);

export default Workbench;
