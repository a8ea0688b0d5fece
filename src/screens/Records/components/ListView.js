import Card from '../../../components/Card';
import PagedList from '../../../components/screen/PagedList';
import { linkRefetch, useRowCount, useRows } from '../hooks/viewQueries';
import RecordRow from './RecordRow';
import UnsentNotice, { useUnsentCount } from './UnsentNotice';

// More than a screen's height is rendered ahead, so that a fast scroll shows no blank rows.
export const DRAW_DISTANCE = 1000;

export const renderRecordCard = submission => (
  <Card>
    <RecordRow submission={submission} />
  </Card>
);

const ListView = ({ filters, empty }) => {
  const query = linkRefetch(useRows(filters), useRowCount(filters));
  const unsentCount = useUnsentCount(filters);

  return (
    <PagedList
      query={query}
      renderItem={renderRecordCard}
      header={unsentCount > 0 && <UnsentNotice count={unsentCount} />}
      empty={empty}
      drawDistance={DRAW_DISTANCE}
    />
  );
};

export default ListView;
