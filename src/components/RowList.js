import ListContent from './ListContent';
import RowGroupItem from './RowGroupItem';

/** A ListContent whose rows, returned by `renderRow(item)`, form one card. */
const RowList = ({ data, renderRow, ...listProps }) => (
  <ListContent
    data={data}
    renderItem={({ item, index }) => (
      <RowGroupItem index={index} itemCount={data.length}>
        {renderRow(item)}
      </RowGroupItem>
    )}
    {...listProps}
  />
);

export default RowList;
