import { Column } from '../../components/Layout';
import MediaCount from '../common/MediaCount';
import FileInput from './FileInput';
import FileRow, { getFileName } from './FileRow';

const Display = ({ value }) => (
  <Column gap="sm">
    {value.map(item => (
      <FileRow key={item.mediaId} item={item} />
    ))}
  </Column>
);

export default {
  icon: 'paperclip',
  Input: FileInput,
  Badge: MediaCount,
  Display,
  formatValue: value => value.map(getFileName).join(', '),
};
