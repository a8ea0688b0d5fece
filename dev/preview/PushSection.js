import { requestPushEvent } from '../standIns/simulatedPushEvents';

const LABELS_BY_KIND = {
  taskAssigned: 'Task assigned',
  taskRescheduled: 'Task rescheduled',
  taskCancelled: 'Task cancelled',
  reportReady: 'Report ready',
};

const PushSection = () => (
  <section>
    <h2>Push events</h2>
    <p>Simulated for the signed-in user. They change no task or report.</p>
    {Object.entries(LABELS_BY_KIND).map(([kind, label]) => (
      <div key={kind} className="panel-row">
        <span>{label}</span>
        <button
          aria-label={`Send: ${label}`}
          onClick={() => requestPushEvent(kind)}
        >
          Send
        </button>
      </div>
    ))}
  </section>
);

export default PushSection;
