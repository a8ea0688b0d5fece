import { useMemo } from 'react';
import Card from '../../../components/Card';
import PagedList from '../../../components/screen/PagedList';
import SectionHeading from '../../../components/SectionHeading';
import { getListItemType, insertHeadings } from '../../../domain/lists';
import { formatRelativeDay, formatTime } from '../../../i18n/format';
import { linkRefetch, useRowCount, useRows } from '../hooks/viewQueries';
import RecordRow from './RecordRow';
import UnsentNotice, { useUnsentCount } from './UnsentNotice';

// More than a screen's height is rendered ahead, so that a fast scroll shows no blank rows.
export const DRAW_DISTANCE = 1000;

const renderItem = item =>
  item.heading ? (
    <SectionHeading title={item.heading} />
  ) : (
    <Card>
      <RecordRow submission={item} formatCreationTime={formatTime} />
    </Card>
  );

const ListView = ({ filters, empty }) => {
  const query = linkRefetch(useRows(filters), useRowCount(filters));
  const unsentCount = useUnsentCount(filters);
  const pages = query.currentData?.pages;
  const items = useMemo(
    () =>
      insertHeadings(pages?.flatMap(page => page.items) ?? [], submission =>
        formatRelativeDay(submission.createdAt),
      ),
    [pages],
  );

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={renderItem}
      getItemType={getListItemType}
      header={unsentCount > 0 && <UnsentNotice count={unsentCount} />}
      empty={empty}
      drawDistance={DRAW_DISTANCE}
    />
  );
};

export default ListView;
