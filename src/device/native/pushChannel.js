import { createEventStreamChannel } from '../../api/eventStream';

export default createEventStreamChannel();
