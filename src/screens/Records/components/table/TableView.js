import { useEffect, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSelector } from 'react-redux';
import QueryContent from '../../../../components/states/QueryContent';
import {
  buildLayoutsByVersion,
  listColumns,
} from '../../../../domain/dataViews/columns';
import { DEFAULT_SORT } from '../../../../domain/dataViews/sorting';
import { selectUser } from '../../../../store/sessionSlice';
import {
  linkRefetch,
  useRowCount,
  useRows,
  useVersions,
} from '../../hooks/viewQueries';
import TableBody from './TableBody';
import TableHeader from './TableHeader';
import useTableGrid from './useTableGrid';

const Table = ({ filters, versions, refetchVersions, empty }) => {
  const user = useSelector(selectUser);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const layoutsByVersion = useMemo(
    () => buildLayoutsByVersion(versions),
    [versions],
  );
  const columns = useMemo(
    () => listColumns(layoutsByVersion, user),
    [layoutsByVersion, user],
  );
  const { grid, handleScroll } = useTableGrid(columns);

  const query = linkRefetch(
    useRows(filters, { sort, layoutsByVersion }),
    useRowCount(filters),
  );
  const submissions = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items) ?? [],
    [query.currentData],
  );

  // A version may be published and filled in while the table is open.
  const unknownVersion = submissions.find(
    item => !layoutsByVersion.has(item.templateVersion),
  )?.templateVersion;
  useEffect(() => {
    if (unknownVersion) {
      refetchVersions?.();
    }
  }, [unknownVersion, refetchVersions]);

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={handleScroll}
    >
      <View style={{ width: grid.tableWidth }}>
        <TableHeader grid={grid} sort={sort} onSort={setSort} />
        <TableBody
          // A new order starts at its first row.
          key={`${sort.sortBy}/${sort.isDescending}`}
          query={query}
          submissions={submissions}
          layoutsByVersion={layoutsByVersion}
          grid={grid}
          empty={empty}
        />
      </View>
    </Animated.ScrollView>
  );
};

const TableView = ({ filters, empty }) => {
  const query = useVersions(filters);

  return (
    <QueryContent query={query}>
      {versions => (
        <Table
          filters={filters}
          versions={versions}
          refetchVersions={query.refetch}
          empty={empty}
        />
      )}
    </QueryContent>
  );
};

export default TableView;
