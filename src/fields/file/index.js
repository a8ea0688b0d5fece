import MediaCount from '../common/MediaCount';
import MediaDisplay from '../common/MediaDisplay';
import FileInput from './FileInput';
import FileRow, { getFileName } from './FileRow';

const Display = ({ value }) => (
  <MediaDisplay>
    {value.map(item => (
      <FileRow key={item.mediaId} item={item} />
    ))}
  </MediaDisplay>
);

export default {
  icon: 'paperclip',
  Input: FileInput,
  Badge: MediaCount,
  Display,
  formatValue: value => value.map(getFileName).join(', '),
};
